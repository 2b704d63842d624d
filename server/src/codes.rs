//! Single-use codes that a person can read out or type. Only their hashes are stored.

use rand::Rng;
use sha2::{Digest, Sha256};

/// Base 32 without 0, 1, I and O, which are easy to confuse.
const ALPHABET: &[u8; 32] = b"23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const GROUP_COUNT: usize = 4;
const GROUP_LENGTH: usize = 4;

/// Returns 80 random bits in the form `XXXX-XXXX-XXXX-XXXX`.
pub fn generate_code() -> String {
    let mut generator = rand::rng();
    let mut generate_group = || -> String {
        (0..GROUP_LENGTH)
            .map(|_| char::from(ALPHABET[generator.random_range(0..ALPHABET.len())]))
            .collect()
    };
    (0..GROUP_COUNT).map(|_| generate_group()).collect::<Vec<_>>().join("-")
}

/// Hashes `code`, ignoring case, spaces and hyphens.
pub fn hash_code(code: &str) -> Vec<u8> {
    let characters: String = code.chars().filter(char::is_ascii_alphanumeric).collect();
    Sha256::digest(characters.to_ascii_uppercase()).to_vec()
}
