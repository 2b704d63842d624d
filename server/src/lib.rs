//! The Furlong API server.

// Resources: each holds its routes, queries and types.
mod activity;
pub mod analytics;
mod attachments;
mod auth;
mod changes;
mod comments;
mod export;
mod health;
mod import;
mod invites;
pub mod items;
mod members;
mod notifications;
mod projects;
mod releases;
mod sprints;
mod users;
mod workspaces;

// Shared by the resources.
pub mod allocator;
mod authorization;
mod cleanup;
mod client_address;
pub mod clock;
mod codes;
pub mod config;
mod database;
mod email;
mod error;
mod extract;
mod formula_guard;
pub mod openapi;
mod pagination;
mod plans;
mod project_transaction;
pub mod rank;
mod realtime;
mod router;
pub mod server;
pub mod snapshots;
mod state;
mod storage;
mod throttle;
mod tombstones;
mod validation;
mod workspace_transaction;
