use std::{env, error::Error, io::IsTerminal, process::ExitCode, sync::Arc};

use furlong_server::{allocator, clock::SystemClock, config::Config, server::Server};
use tracing_subscriber::EnvFilter;

fn main() -> ExitCode {
    allocator::limit_retained_memory();
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| "info,sqlx=warn,tokio_cron_scheduler=warn".into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(std::io::stdout().is_terminal())
        .with_target(false)
        .init();

    match run_server() {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error}");
            ExitCode::FAILURE
        }
    }
}

#[tokio::main]
async fn run_server() -> Result<(), Box<dyn Error>> {
    let config = Config::parse(|name| env::var(name).ok())?;
    let server = Server::bind(config, Arc::new(SystemClock)).await?;
    let shutdown_signal = listen_for_shutdown()?;
    tracing::info!("listening on {}", server.local_address()?);
    server.run(shutdown_signal).await;
    Ok(())
}

#[cfg(unix)]
fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

#[cfg(windows)]
fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move {
        interrupt.recv().await;
    })
}
