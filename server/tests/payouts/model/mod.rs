//! Runs seeded random sequences of staff, carrier, bank and debtor actions against the server and
//! a model. Both must accept the same actions and end in the same state, which must reconcile.

mod simulation;
mod state;

use std::collections::BTreeSet;

use simulation::{ACTIONS, Simulation};

const SEQUENCE_COUNT: u64 = 8;
const STEP_COUNT: usize = 200;

#[tokio::test]
async fn random_sequences_match_the_model_and_reconcile() {
    let mut accepted_actions = BTreeSet::new();

    for seed in 0..SEQUENCE_COUNT {
        let mut simulation = Simulation::start(seed).await;
        for step_index in 0..STEP_COUNT {
            let action = simulation.choose_action();
            let Some((is_expected, result)) = simulation.run_action(action).await else {
                continue;
            };
            let context = format!("seed {seed}, step {step_index}, {action:?}: {result:?}");
            assert_eq!(result.is_ok(), is_expected, "{context}");
            match result {
                Ok(()) => _ = accepted_actions.insert(action),
                Err(error) => assert!(error.status.is_client_error(), "{context}"),
            }
        }
        simulation.assert_state_matches(seed).await;
    }

    assert_eq!(accepted_actions, ACTIONS.iter().map(|(action, _)| *action).collect());
}
