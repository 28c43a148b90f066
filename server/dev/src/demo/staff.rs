use jiff::SignedDuration;
use milecairn::staff::create_staff_user;

use super::Demo;
use crate::accounts::get_staff_account;

pub async fn load_staff(demo: &Demo<'_>) -> anyhow::Result<()> {
    let account = get_staff_account()?;
    let hired_at = demo.now - SignedDuration::from_hours(400 * 24);
    let mut connection = demo.state.pool.acquire().await?;
    create_staff_user(&mut connection, hired_at, &demo.state.cipher, &account.email, &account.name).await?;
    Ok(())
}
