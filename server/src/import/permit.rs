//! Limits the memory that imports take.

use std::sync::Arc;

use tokio::sync::{Mutex, OwnedMutexGuard};

use crate::allocator::release_free_memory;

/// One import runs at a time, because it holds several times the size of its file in memory.
#[derive(Default)]
pub struct ImportPermits(Arc<Mutex<()>>);

pub struct ImportPermit {
    _guard: OwnedMutexGuard<()>,
}

impl ImportPermits {
    pub async fn acquire(&self) -> ImportPermit {
        ImportPermit { _guard: self.0.clone().lock_owned().await }
    }
}

impl Drop for ImportPermit {
    /// The next import may run on another thread, which would not reuse this one's arena.
    fn drop(&mut self) {
        release_free_memory();
    }
}
