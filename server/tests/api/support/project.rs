use std::sync::Arc;

use serde_json::{Value, json};

use super::{TestApp, TestClient, TestResponse, get_id, merge};

/// The project WEB, in a workspace whose admin is Ada. The builders act as Ada, and their
/// `fields` override the defaults.
pub struct TestProject {
    pub app: Arc<TestApp>,
    pub admin: TestClient,
    pub workspace_id: String,
    pub id: String,
}

impl TestProject {
    pub async fn start() -> Self {
        Self::start_on(TestApp::start().await).await
    }

    pub async fn start_on(app: TestApp) -> Self {
        let app = Arc::new(app);
        let admin = app.sign_up("Ada").await;
        let workspace_id = get_id(&admin.create_workspace("Acme").await).to_owned();
        Self::create(app, admin, workspace_id, "WEB").await
    }

    /// Creates another project in the same workspace.
    pub async fn create_sibling(&self) -> Self {
        Self::create(self.app.clone(), self.admin.clone(), self.workspace_id.clone(), "APP").await
    }

    /// Creates a project in another workspace, whose admin is Olga.
    pub async fn create_unrelated(&self) -> Self {
        let admin = self.app.sign_up("Olga").await;
        let workspace_id = get_id(&admin.create_workspace("Other").await).to_owned();
        Self::create(self.app.clone(), admin, workspace_id, "WEB").await
    }

    pub async fn create(
        app: Arc<TestApp>,
        admin: TestClient,
        workspace_id: String,
        key: &str,
    ) -> Self {
        let body = json!({ "workspaceId": workspace_id, "name": key, "key": key });
        let id = get_id(&admin.post("/projects", body).await.expect(201)).to_owned();
        Self { app, admin, workspace_id, id }
    }

    pub fn path(&self) -> String {
        format!("/projects/{}", self.id)
    }

    pub fn member_path(&self, member: &TestClient) -> String {
        format!("/workspaces/{}/members/{}", self.workspace_id, member.user_id)
    }

    pub async fn set_time_zone(&self, time_zone: &str) {
        self.admin.patch(&self.path(), json!({ "timeZone": time_zone })).await.expect(200);
    }

    pub async fn post_invite(&self, email: &str) -> TestResponse {
        self.admin
            .post(&format!("/workspaces/{}/invites", self.workspace_id), json!({ "email": email }))
            .await
    }

    /// Signs up a user who joins with the member role.
    pub async fn add_member(&self, name: &str) -> TestClient {
        let member = self.app.sign_up(name).await;
        let invite = self.post_invite(&format!("{name}@example.com")).await.expect(201);
        member.accept_invite(&invite["code"]).await.expect(200);
        member
    }

    /// The body of `POST /items`, for a story unless `fields` has a `type`.
    pub fn build_item(&self, fields: Value) -> Value {
        merge(json!({ "projectId": self.id, "type": "story", "title": "Story" }), fields)
    }

    pub async fn post_item(&self, fields: Value) -> TestResponse {
        self.admin.post("/items", self.build_item(fields)).await
    }

    pub async fn create_story(&self, fields: Value) -> Value {
        self.post_item(fields).await.expect(201)
    }

    pub async fn create_task(&self, story: &Value) -> Value {
        self.post_item(json!({ "type": "task", "title": "Task", "parentId": story["id"] }))
            .await
            .expect(201)
    }

    pub async fn create_issue(&self, fields: Value) -> Value {
        self.post_item(merge(json!({ "type": "issue", "title": "Issue" }), fields))
            .await
            .expect(201)
    }

    /// Returns the current state of `item`.
    pub async fn fetch_item(&self, item: &Value) -> Value {
        self.admin.get(&format!("/items/{}", get_id(item))).await.expect(200)
    }

    /// Patches the current state of `item`, and returns the result.
    pub async fn update_item(&self, item: &Value, fields: Value) -> Value {
        self.admin.patch_item(&self.fetch_item(item).await, fields).await.expect(200)
    }

    /// The default dates are 8 to 19 March 2027.
    pub async fn post_sprint(&self, fields: Value) -> TestResponse {
        let defaults = json!({ "projectId": self.id, "name": "Sprint 1", "startDate": "2027-03-08", "endDate": "2027-03-19" });
        self.admin.post("/sprints", merge(defaults, fields)).await
    }

    pub async fn create_sprint(&self, name: &str) -> Value {
        self.post_sprint(json!({ "name": name })).await.expect(201)
    }

    pub async fn start_sprint(&self, sprint: &Value) -> TestResponse {
        self.admin.post(&format!("/sprints/{}/start", get_id(sprint)), json!({})).await
    }

    /// `target` takes the unfinished work. `None` is the backlog.
    pub async fn close_sprint(&self, sprint: &Value, target: Option<&Value>) -> TestResponse {
        let body = json!({ "targetSprintId": target.map(get_id) });
        self.admin.post(&format!("/sprints/{}/close", get_id(sprint)), body).await
    }

    /// Starts `sprint` and closes it into the backlog.
    pub async fn run_sprint(&self, sprint: &Value) -> Value {
        self.start_sprint(sprint).await.expect(200);
        self.close_sprint(sprint, None).await.expect(200)
    }

    pub async fn fetch_sprint_analytics(&self, sprint: &Value) -> Value {
        self.admin.get(&format!("/analytics/sprints/{}", get_id(sprint))).await.expect(200)
    }

    /// The default start date is 8 March 2027.
    pub async fn post_release(&self, fields: Value) -> TestResponse {
        let defaults =
            json!({ "projectId": self.id, "name": "Release 1", "startDate": "2027-03-08" });
        self.admin.post("/releases", merge(defaults, fields)).await
    }

    pub async fn create_release(&self, name: &str) -> Value {
        self.post_release(json!({ "name": name })).await.expect(201)
    }

    pub async fn mark_released(&self, release: &Value, body: Value) -> TestResponse {
        self.admin.post(&format!("/releases/{}/release", get_id(release)), body).await
    }

    pub async fn fetch_release_analytics(&self, release: &Value) -> Value {
        self.admin.get(&format!("/analytics/releases/{}", get_id(release))).await.expect(200)
    }

    pub async fn pull(&self, since_version: i64) -> Value {
        self.admin
            .get(&format!("{}/changes?sinceVersion={since_version}", self.path()))
            .await
            .expect(200)
    }

    pub async fn fetch_version(&self) -> i64 {
        self.pull(0).await["version"].as_i64().unwrap()
    }

    /// `query` is a query string without its `?`.
    pub async fn fetch_activity(&self, query: &str) -> Value {
        self.admin.get(&format!("{}/activity?{query}", self.path())).await.expect(200)
    }
}
