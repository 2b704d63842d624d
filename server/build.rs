fn main() {
    // Without this, a new migration is left out of the binary.
    println!("cargo:rerun-if-changed=migrations");
}
