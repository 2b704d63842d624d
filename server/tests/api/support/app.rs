use std::{net::SocketAddr, sync::Arc};

use furlong_server::{config::Config, server::Server};
use serde_json::json;
use tokio::task::JoinHandle;
use tokio_util::sync::CancellationToken;

use super::{TestClient, clock::TestClock, database::TestDatabase};

pub const PASSWORD: &str = "correct horse";

/// A running server with its own database and clock.
pub struct TestApp {
    pub server: TestServer,
    pub clock: Arc<TestClock>,
    pub database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        let database = TestDatabase::acquire().await;
        let clock = Arc::new(TestClock::new());
        Self { server: TestServer::start(&database, clock.clone()).await, clock, database }
    }

    /// Starts another instance on the same database.
    pub async fn start_instance(&self) -> TestServer {
        TestServer::start(&self.database, self.clock.clone()).await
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
    async fn start(database: &TestDatabase, clock: Arc<TestClock>) -> Self {
        let mut config = Config::parse(|name| {
            let value = match name {
                "DATABASE_URL" => "postgres:///replaced",
                "JWT_SECRET" => "a secret of at least thirty-two bytes",
                "BIND_ADDRESS" => "127.0.0.1:0",
                "CORS_ORIGINS" => "https://app.example.com",
                _ => return None,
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
