use std::{
    io,
    net::SocketAddr,
    sync::{
        Arc,
        atomic::{AtomicBool, Ordering},
    },
};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
    sync::mpsc,
};

use super::{TestApp, WAIT_TIMEOUT};

/// An SMTP server on a loopback port, which keeps the emails that it receives.
pub struct TestMailServer {
    is_available: Arc<AtomicBool>,
    emails: mpsc::UnboundedReceiver<TestEmail>,
}

pub struct TestEmail {
    /// The argument of `AUTH PLAIN`, in Base64.
    pub credentials: Option<String>,
    pub recipients: Vec<String>,
    /// The headers and the body.
    pub lines: Vec<String>,
}

impl TestEmail {
    pub fn get_code(&self) -> &str {
        let is_code = |line: &&String| line.split('-').map(str::len).eq([4, 4, 4, 4]);
        self.lines.iter().find(|line| is_code(line)).expect("the email has no code")
    }
}

impl TestMailServer {
    /// Also starts a server that sends its email here.
    pub async fn start_with_app() -> (Self, TestApp) {
        Self::start_with_url(|address| format!("smtp://{address}")).await
    }

    /// As `start_with_app`, with the `SMTP_URL` that `build_url` returns.
    pub async fn start_with_url(build_url: fn(SocketAddr) -> String) -> (Self, TestApp) {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = build_url(listener.local_addr().unwrap());
        let (sender, emails) = mpsc::unbounded_channel();
        let server = Self { is_available: Arc::new(AtomicBool::new(true)), emails };
        let is_available = server.is_available.clone();
        tokio::spawn(async move {
            while let Ok((mut stream, _)) = listener.accept().await {
                if is_available.load(Ordering::SeqCst) {
                    tokio::spawn(serve_connection(stream, sender.clone()));
                } else {
                    stream.write_all(b"421 Service not available\r\n").await.unwrap();
                }
            }
        });
        let variables = vec![("SMTP_URL", url), ("MAIL_FROM", "furlong@example.com".into())];
        (server, TestApp::start_with_variables(variables).await)
    }

    pub fn set_available(&self, is_available: bool) {
        self.is_available.store(is_available, Ordering::SeqCst);
    }

    pub async fn receive_email(&mut self) -> TestEmail {
        let email = tokio::time::timeout(WAIT_TIMEOUT, self.emails.recv()).await;
        email.expect("no email arrived before the timeout").unwrap()
    }

    pub fn count_unread_emails(&self) -> usize {
        self.emails.len()
    }
}

async fn serve_connection(
    stream: TcpStream,
    emails: mpsc::UnboundedSender<TestEmail>,
) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut input = BufReader::new(reader).lines();
    let mut recipients = Vec::new();
    let mut credentials = None;
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = input.next_line().await? {
        if command.starts_with("EHLO") {
            writer.write_all(b"250-localhost\r\n250-AUTH PLAIN\r\n").await?;
        } else if let Some(argument) = command.strip_prefix("AUTH PLAIN ") {
            credentials = Some(argument.to_owned());
            writer.write_all(b"235 Authenticated\r\n").await?;
            continue;
        } else if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            recipients.push(recipient.to_owned());
        } else if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut lines = Vec::new();
            while let Some(line) = input.next_line().await?.filter(|line| line != ".") {
                lines.push(line);
            }
            let recipients = std::mem::take(&mut recipients);
            let email = TestEmail { credentials: credentials.clone(), recipients, lines };
            emails.send(email).map_err(|_| io::ErrorKind::BrokenPipe)?;
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}
