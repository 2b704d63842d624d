//! Limits how many connections the writers of one project can hold.

use std::{
    collections::HashMap,
    sync::{Arc, Mutex, PoisonError, Weak},
    time::Duration,
};

use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// One writer holds the project's lock while the next waits for it.
const WRITERS_PER_PROJECT: usize = 2;
const PERMIT_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Default)]
pub struct WritePermits(Mutex<HashMap<Uuid, Weak<Semaphore>>>);

impl WritePermits {
    /// Returns `None` when every permit is held or awaited.
    pub fn try_acquire(&self, project_id: Uuid) -> Option<OwnedSemaphorePermit> {
        self.get_semaphore(project_id).try_acquire_owned().ok()
    }

    pub async fn acquire(&self, project_id: Uuid) -> ApiResult<OwnedSemaphorePermit> {
        tokio::time::timeout(PERMIT_TIMEOUT, self.get_semaphore(project_id).acquire_owned())
            .await
            .map_err(|_| {
                ApiError::unavailable(format!("no write permit for project {project_id}"))
            })?
            .map_err(ApiError::internal)
    }

    fn get_semaphore(&self, project_id: Uuid) -> Arc<Semaphore> {
        let mut semaphores = self.0.lock().unwrap_or_else(PoisonError::into_inner);
        if let Some(semaphore) = semaphores.get(&project_id).and_then(Weak::upgrade) {
            return semaphore;
        }
        semaphores.retain(|_, semaphore| semaphore.strong_count() > 0);
        let semaphore = Arc::new(Semaphore::new(WRITERS_PER_PROJECT));
        semaphores.insert(project_id, Arc::downgrade(&semaphore));
        semaphore
    }
}
