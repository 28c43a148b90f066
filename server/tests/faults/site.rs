//! A database with carriers and staff, and the settings that run the production binary on it.

use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::stand_ins::FakeSmtpServer;
use milecairn_testing::{Installation, TestApp, TestCarrier, TestConsole};
use uuid::Uuid;

const CARRIER_COUNT: usize = 4;

pub struct Site {
    /// Used only to create the records.
    pub app: TestApp,
    pub installation: Installation,
    pub smtp_server: FakeSmtpServer,
    pub carriers: Vec<TestCarrier>,
    pub staff: TestConsole,
    pub debtor_id: Uuid,
}

impl Site {
    pub async fn create() -> Self {
        let app = TestApp::start().await;
        app.clock.follow_system_time();
        let mut carriers = Vec::new();
        for _ in 0..CARRIER_COUNT {
            carriers.push(app.create_carrier().await);
        }
        let smtp_server = FakeSmtpServer::start().await;
        let binary_path = env!("CARGO_BIN_EXE_milecairn");
        Self {
            installation: Installation::new(
                binary_path,
                &app.database.url,
                &smtp_server.url,
                app.file_directory.path(),
            ),
            smtp_server,
            carriers,
            staff: app.sign_in_staff().await,
            debtor_id: create_approved_debtor(&app).await.id,
            app,
        }
    }
}

pub async fn assert_reconciled(installation: &Installation) {
    let output = installation.build_command(&["reconcile"]).output().await.unwrap();
    assert!(output.status.success(), "{output:?}");
}
