use std::{env, mem, sync::Mutex, thread};

use sqlx::{AssertSqlSafe, ConnectOptions, PgConnection, postgres::PgConnectOptions};
use uuid::Uuid;

/// DROP DATABASE forces a checkpoint, which takes longer than a test. So a test hands its database
/// to a later one, and the last running test drops them all.
static DATABASES: Mutex<Databases> =
    Mutex::new(Databases { idle_names: Vec::new(), in_use_count: 0 });

struct Databases {
    idle_names: Vec<String>,
    in_use_count: usize,
}

/// An empty scratch database, on the server that `DATABASE_URL` names, for one test at a time.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn acquire() -> Self {
        let idle_name = {
            let mut databases = DATABASES.lock().unwrap();
            databases.in_use_count += 1;
            databases.idle_names.pop()
        };
        match idle_name {
            Some(name) => Self { name }.reset().await,
            None => {
                Self { name: format!("furlong_test_{}", Uuid::new_v4().simple()) }.create().await
            }
        }
    }

    /// Uses a locale collation, as production databases do. The C collation would hide rank faults.
    async fn create(self) -> Self {
        let name = &self.name;
        let locale = "LOCALE_PROVIDER icu ICU_LOCALE 'en-US'";
        execute_maintenance(format!(
            "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' {locale}"
        ))
        .await;
        execute_maintenance(format!("ALTER DATABASE {name} SET synchronous_commit = off")).await;
        self
    }

    /// Deletes every row, in one statement so that the order of foreign keys does not matter.
    async fn reset(self) -> Self {
        let mut connection = self.connect().await;
        let statement: String = sqlx::query_scalar(
            "SELECT 'WITH ' || string_agg(format('deleted_%s AS (DELETE FROM %1$I)', tablename), ', ') || ' SELECT'
             FROM pg_tables WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations'",
        )
        .fetch_one(&mut connection)
        .await
        .unwrap();
        sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
        self
    }

    pub fn options(&self) -> PgConnectOptions {
        read_server_options().database(&self.name)
    }

    pub async fn connect(&self) -> PgConnection {
        self.options().connect().await.unwrap()
    }

    /// Ends every connection and refuses new ones, as a restart does.
    pub async fn stop(&self) {
        let name = &self.name;
        execute_maintenance(format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false")).await;
        execute_maintenance(format!(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
             WHERE datname = '{name}' AND backend_type = 'client backend'"
        ))
        .await;
    }

    pub async fn resume(&self) {
        execute_maintenance(format!("ALTER DATABASE {} ALLOW_CONNECTIONS true", self.name)).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let mut databases = DATABASES.lock().unwrap();
        databases.in_use_count -= 1;
        let mut unused_names = Vec::new();
        // A failed test may have left its database in any state.
        let destination =
            if thread::panicking() { &mut unused_names } else { &mut databases.idle_names };
        destination.push(mem::take(&mut self.name));
        if databases.in_use_count == 0 {
            unused_names.append(&mut databases.idle_names);
        }
        drop(databases);
        unused_names.into_iter().for_each(drop_database);
    }
}

fn drop_database(name: String) {
    // The test's runtime cannot block on a future, so another thread does.
    let cleanup = thread::spawn(move || {
        let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
        runtime
            .block_on(execute_maintenance(format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)")));
    });
    // A second panic would abort the whole run.
    assert!(cleanup.join().is_ok() || thread::panicking(), "cannot drop a scratch database");
}

fn read_server_options() -> PgConnectOptions {
    env::var("DATABASE_URL").unwrap_or_else(|_| "postgres:///furlong".into()).parse().unwrap()
}

async fn execute_maintenance(statement: String) {
    let options = read_server_options().database("postgres");
    let mut connection = options.connect().await.expect("cannot reach PostgreSQL at DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
}
