//! Tests that cover every operation in `openapi.json`, from one table of example requests.

mod access;
mod contract;
mod fixture;
mod generated_input;
mod generator;
mod table;
