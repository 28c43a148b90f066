use std::time::Duration;

use milecairn_testing::Installation;

use crate::postgres_cluster::PostgresCluster;
use crate::site::{Site, assert_reconciled};
use crate::workload::{Progress, Workload};

/// About a quarter of the workload is done.
fn is_under_way(progress: &Progress) -> bool {
    progress.request_count >= 30
}

fn has_failures(progress: &Progress) -> bool {
    progress.failure_count >= 8
}

#[tokio::test]
async fn killed_server_loses_nothing_and_pays_nothing_twice() {
    let site = Site::create().await;
    let mut server = site.installation.start_server().await.unwrap();
    let workload = Workload::new(&site, &[&server.base_url]);

    let (invoices, ()) = tokio::join!(workload.fund_invoices(), async {
        workload.wait_until(is_under_way).await;
        server.child.kill().await.unwrap();
        workload.wait_until(has_failures).await;
        server = site.installation.start_server_on_port(server.port).await.unwrap();
    });

    workload.assert_funded_once(&invoices).await;
}

#[tokio::test]
async fn database_crash_loses_nothing_and_pays_nothing_twice() {
    let mut site = Site::create().await;
    let cluster = PostgresCluster::restore_from(&site.installation.database_url);
    site.installation.database_url = cluster.url.clone();
    let server = site.installation.start_server().await.unwrap();
    let workload = Workload::new(&site, &[&server.base_url]);

    let (invoices, ()) = tokio::join!(workload.fund_invoices(), async {
        workload.wait_until(is_under_way).await;
        cluster.crash();
        workload.wait_until(|progress| progress.failure_count > 0).await;
        cluster.start();
    });

    workload.assert_funded_once(&invoices).await;
}

#[tokio::test]
async fn failing_file_store_acknowledges_no_upload() {
    let site = Site::create().await;
    let server = site.installation.start_server().await.unwrap();
    let workload = Workload::new(&site, &[&server.base_url]);
    let directory = site.app.file_directory.path();
    let moved_directory = directory.with_extension("moved");

    let (invoices, ()) = tokio::join!(workload.fund_invoices(), async {
        workload.wait_until(is_under_way).await;
        // A symbolic link to a missing target fails every write, even for root.
        std::fs::rename(directory, &moved_directory).unwrap();
        std::os::unix::fs::symlink("/dev/null/missing", directory).unwrap();
        workload.wait_until(has_failures).await;
        std::fs::remove_file(directory).unwrap();
        std::fs::rename(&moved_directory, directory).unwrap();
    });

    workload.assert_funded_once(&invoices).await;
}

#[tokio::test]
async fn each_packet_is_mailed_once_after_an_smtp_outage() {
    let site = Site::create().await;
    site.smtp_server.set_stopped(true);
    let server = site.installation.start_server().await.unwrap();
    let invoices = Workload::new(&site, &[&server.base_url]).fund_invoices().await;

    site.smtp_server.set_stopped(false);
    wait_for_empty_queue(&site).await;

    let transcripts = site.smtp_server.list_transcripts();
    let is_packet = |lines: &&Vec<String>| lines.iter().any(|line| line == "Content-Type: application/pdf");
    assert_eq!(transcripts.iter().filter(is_packet).count(), invoices.len());
}

/// Skips the retry delays, which are shorter than the lease of a running attempt.
async fn wait_for_empty_queue(site: &Site) {
    for _ in 0..1_200 {
        let pending_count: i64 = sqlx::query_scalar(
            "WITH skipped AS (UPDATE jobs SET run_after = DEFAULT WHERE status = 'pending' AND run_after < now() + interval '10 minutes')
             SELECT count(*) FROM jobs WHERE status = 'pending'",
        )
        .fetch_one(&site.app.state.pool)
        .await
        .unwrap();
        if pending_count == 0 {
            return;
        }
        tokio::time::sleep(Duration::from_millis(250)).await;
    }
    panic!("jobs are still pending");
}

/// With `FILE_STORE_BUCKET` and the `AWS_` variables set, the files go to that bucket.
#[tokio::test]
async fn two_servers_share_the_work() {
    let mut site = Site::create().await;
    if std::env::var("FILE_STORE_BUCKET").is_ok() {
        let names =
            ["FILE_STORE_BUCKET", "AWS_ENDPOINT", "AWS_ALLOW_HTTP", "AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"];
        site.installation.variables =
            names.into_iter().filter_map(|name| Some((name, std::env::var(name).ok()?))).collect();
    }
    let first_server = site.installation.start_server().await.unwrap();
    let second_server = site.installation.start_server().await.unwrap();
    let workload = Workload::new(&site, &[&first_server.base_url, &second_server.base_url]);

    let invoices = workload.fund_invoices().await;

    workload.assert_funded_once(&invoices).await;
}

#[tokio::test]
async fn backup_taken_under_load_restores_and_reconciles() {
    let site = Site::create().await;
    let server = site.installation.start_server().await.unwrap();
    let workload = Workload::new(&site, &[&server.base_url]);

    let (_, cluster) = tokio::join!(workload.fund_invoices(), async {
        workload.wait_until(|progress| progress.request_count >= 60).await;
        let source_url = site.installation.database_url.clone();
        tokio::task::spawn_blocking(move || PostgresCluster::restore_from(&source_url)).await.unwrap()
    });

    assert_reconciled(&Installation { database_url: cluster.url.clone(), ..site.installation.clone() }).await;
}
