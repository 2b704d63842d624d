//! Black-box tests of the HTTP API, against real PostgreSQL.

mod support;

mod activity;
mod analytics;
mod auth;
mod changes;
mod config;
mod conflicts;
mod export;
mod http;
mod import;
mod import_formats;
mod import_history;
mod import_repeats;
mod invites;
mod item_create;
mod item_delete;
mod item_update;
mod members;
mod openapi;
mod projects;
mod ranking;
mod release_analytics;
mod releases;
mod replay;
mod rules;
mod snapshots;
mod sockets;
mod sprint_close;
mod sprint_report;
mod sprints;
mod workspaces;
