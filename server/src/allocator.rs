//! Makes glibc's allocator return freed memory to the system. Elsewhere it does nothing.

/// glibc raises its thresholds to the largest buffer that was freed so far, after which each
/// thread's arena keeps tens of megabytes. Setting them turns that off.
pub fn limit_retained_memory() {
    // SAFETY: `mallopt` takes no pointers, and locks the allocator's state.
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    unsafe {
        const MIB: i32 = 1024 * 1024;
        libc::mallopt(libc::M_MMAP_THRESHOLD, MIB);
        libc::mallopt(libc::M_TRIM_THRESHOLD, 2 * MIB);
    }
}

/// Returns the free pages between live allocations, which `free` never does. It takes milliseconds.
pub(crate) fn release_free_memory() {
    // SAFETY: `malloc_trim` takes no pointers, and is thread-safe.
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    unsafe {
        libc::malloc_trim(0);
    }
}
