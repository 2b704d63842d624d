use std::{fs, net::SocketAddr, sync::Arc};

use furlong_server::{config::Config, server::Server};
use serde_json::json;
use tempfile::TempDir;
use tokio::task::JoinHandle;
use tokio_util::sync::CancellationToken;

use super::{TestClient, clock::TestClock, database::TestDatabase};

pub const PASSWORD: &str = "correct horse";

/// A running server with its own database, storage directory and clock.
pub struct TestApp {
    pub server: TestServer,
    pub clock: Arc<TestClock>,
    pub database: TestDatabase,
    storage_directory: TempDir,
    variables: Vec<(&'static str, String)>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_variables(Vec::new()).await
    }

    /// `variables` are environment variables, added to the required ones.
    pub async fn start_with_variables(mut variables: Vec<(&'static str, String)>) -> Self {
        let database = TestDatabase::acquire().await;
        let clock = Arc::new(TestClock::new());
        let storage_directory = TempDir::new().unwrap();
        variables.push(("STORAGE_DIRECTORY", storage_directory.path().display().to_string()));
        let server = TestServer::start(&database, clock.clone(), &variables).await;
        Self { server, clock, database, storage_directory, variables }
    }

    /// Starts another instance on the same database and storage directory.
    pub async fn start_instance(&self) -> TestServer {
        TestServer::start(&self.database, self.clock.clone(), &self.variables).await
    }

    /// An instance runs the cleanup job when it starts, and waits for it when it stops.
    pub async fn run_cleanup(&self) {
        self.start_instance().await.stop().await;
    }

    pub fn count_stored_files(&self) -> usize {
        fs::read_dir(&self.storage_directory).unwrap().count()
    }

    pub fn anonymous(&self) -> TestClient {
        TestClient::new(self.server.address)
    }

    /// Signs up `<name>@example.com`, in lowercase, with `PASSWORD`.
    pub async fn sign_up(&self, name: &str) -> TestClient {
        let body = json!({ "email": format!("{name}@example.com"), "password": PASSWORD, "displayName": name });
        self.anonymous().with_session(self.anonymous().post("/auth/signup", body).await.expect(201))
    }
}

pub struct TestServer {
    pub address: SocketAddr,
    shutdown: CancellationToken,
    task: JoinHandle<()>,
}

impl TestServer {
    async fn start(
        database: &TestDatabase,
        clock: Arc<TestClock>,
        variables: &[(&str, String)],
    ) -> Self {
        let mut config = Config::parse(|name| {
            let value = match name {
                "DATABASE_URL" => "postgres:///replaced",
                "JWT_SECRET" => "a secret of at least thirty-two bytes",
                "BIND_ADDRESS" => "127.0.0.1:0",
                "CORS_ORIGINS" => "https://app.example.com",
                _ => &variables.iter().find(|(variable, _)| *variable == name)?.1,
            };
            Some(value.to_owned())
        })
        .unwrap();
        config.database = database.options();
        let server = Server::bind(config, clock).await.unwrap();
        let address = server.local_address().unwrap();
        let shutdown = CancellationToken::new();
        Self {
            address,
            task: tokio::spawn(server.run(shutdown.clone().cancelled_owned())),
            shutdown,
        }
    }

    /// Shuts down gracefully, and waits until the server has stopped.
    pub async fn stop(self) {
        self.shutdown.cancel();
        self.task.await.unwrap();
    }
}
