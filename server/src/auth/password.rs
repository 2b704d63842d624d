//! Password hashing with Argon2id.

use std::{ops::RangeInclusive, sync::Arc};

use argon2::{
    Argon2, Params,
    password_hash::{PasswordHasher as _, PasswordVerifier, phc::PasswordHash},
};
use tokio::sync::Semaphore;

use crate::{
    error::{ApiError, ApiResult},
    validation::validate_text,
};

const PASSWORD_LENGTH: RangeInclusive<usize> = 8..=128;
const MAX_CONCURRENT_HASHES: usize = 2;
/// OWASP's 46 MiB, one pass.
const MEMORY_KIB: u32 = 46 * 1024;

pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl PasswordHasher {
    pub fn new() -> Self {
        Self { permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)) }
    }

    /// Validates the new password in the request field `field`, and hashes it.
    pub async fn hash_password(&self, field: &str, password: String) -> ApiResult<String> {
        validate_text(field, &password, PASSWORD_LENGTH)?;
        self.run_blocking(move || compute_hash(&password)).await
    }

    /// Takes the same time without a `stored_hash`, so that timing reveals no account.
    pub async fn verify_password(
        &self,
        password: String,
        stored_hash: Option<String>,
    ) -> ApiResult<bool> {
        self.run_blocking(move || match stored_hash {
            Some(stored_hash) => {
                let hash = PasswordHash::new(&stored_hash).map_err(ApiError::internal)?;
                Ok(Argon2::default().verify_password(password.as_bytes(), &hash).is_ok())
            }
            None => compute_hash(&password).map(|_| false),
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self.permits.clone().acquire_owned().await.map_err(ApiError::internal)?;
        // The thread owns the permit, because it keeps running when the client disconnects.
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            operation()
        });
        task.await.map_err(ApiError::internal)?
    }
}

fn compute_hash(password: &str) -> ApiResult<String> {
    let params = Params::new(MEMORY_KIB, 1, 1, None).map_err(ApiError::internal)?;
    let hash =
        Argon2::from(params).hash_password(password.as_bytes()).map_err(ApiError::internal)?;
    Ok(hash.to_string())
}
