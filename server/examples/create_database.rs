//! Creates the database that `DATABASE_URL` names, unless it exists.

use std::{env, process::ExitCode};

use sqlx::{Postgres, migrate::MigrateDatabase};

#[tokio::main(flavor = "current_thread")]
async fn main() -> ExitCode {
    let Ok(database_url) = env::var("DATABASE_URL") else {
        eprintln!("DATABASE_URL is not set. Set it to an address such as postgres:///furlong.");
        return ExitCode::FAILURE;
    };
    match create_database(&database_url).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("Cannot open the database ({error}). {}", suggest_fix(&error));
            ExitCode::FAILURE
        }
    }
}

async fn create_database(database_url: &str) -> sqlx::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}

fn suggest_fix(error: &sqlx::Error) -> &'static str {
    match error {
        sqlx::Error::Configuration(_) => {
            "Set DATABASE_URL to an address such as postgres://user:password@localhost/furlong."
        }
        sqlx::Error::Database(_) => {
            "Create a role that may create databases (sudo -u postgres createuser --createdb \
             \"$USER\"), or set DATABASE_URL in .env to a role and password that PostgreSQL accepts."
        }
        _ => "Start PostgreSQL, or set DATABASE_URL in .env to the address of a running server.",
    }
}
