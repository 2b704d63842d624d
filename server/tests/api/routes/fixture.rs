//! A workspace with one record of each kind, and a caller of each kind.

use std::{collections::BTreeMap, sync::Arc};

use crate::support::*;

#[derive(Clone)]
pub struct Team {
    /// Creates the workspace, so that the admin is not its last one.
    owner: TestClient,
    pub outsider: TestClient,
    pub removed: TestClient,
    /// The author of the item and the comment, and the recipient of the notification.
    pub member: TestClient,
    pub admin: TestClient,
    pub owner_email: String,
    avatar_id: Value,
}

impl Team {
    async fn sign_up(app: &TestApp) -> Self {
        let sign_up = async || app.sign_up(&Uuid::new_v4().to_string()).await;
        let (owner, outsider, removed, member, admin) =
            tokio::join!(sign_up(), sign_up(), sign_up(), sign_up(), sign_up());
        let user = owner.upload_avatar(PNG_BYTES).await.expect(200);
        let avatar_id = json!(user["avatarUrl"].as_str().unwrap().rsplit('/').next());
        let owner_email = user["email"].as_str().unwrap().to_owned();
        Self { owner, outsider, removed, member, admin, owner_email, avatar_id }
    }
}

pub struct Fixture {
    pub project: TestProject,
    pub team: Team,
    pub invite_code: Value,
    /// By the path segment that precedes the id, such as `items`.
    pub ids: BTreeMap<&'static str, Value>,
}

impl Fixture {
    pub async fn start() -> Self {
        let app = Arc::new(TestApp::start().await);
        let team = Team::sign_up(&app).await;
        Self::create(app, team).await
    }

    /// Returns a fixture without what `route` may have changed.
    pub async fn recreate(&self, route: &str) -> Self {
        // These routes end a session, or throttle a user.
        if ["POST /auth/logout", "DELETE /me", "POST /invites/accept"].contains(&route) {
            return self.recreate_with_new_team().await;
        }
        Self::create(self.project.app.clone(), self.team.clone()).await
    }

    pub async fn recreate_with_new_team(&self) -> Self {
        Self::create(self.project.app.clone(), Team::sign_up(&self.project.app).await).await
    }

    async fn create(app: Arc<TestApp>, team: Team) -> Self {
        let Team { owner, removed, member, admin, .. } = &team;
        let workspace_id = get_id(&owner.create_workspace("Acme").await).to_owned();
        let project = TestProject::create(app, owner.clone(), workspace_id, "WEB").await;
        for client in [removed, member, admin] {
            let invite = project.post_invite("joiner@example.com").await.expect(201);
            client.accept_invite(&invite["code"]).await.expect(200);
        }
        owner.patch(&project.member_path(admin), json!({ "role": "admin" })).await.expect(200);
        owner.delete(&project.member_path(removed)).await.expect(204);

        let invite = project.post_invite("invitee@example.com").await.expect(201);
        let sprint = project.create_sprint("Sprint 1").await;
        let release = project.create_release("Release 1").await;
        let fields = json!({ "points": 3, "sprintId": sprint["id"], "releaseId": release["id"] });
        let item = member.post("/items", project.build_item(fields)).await.expect(201);
        project.create_issue(json!({ "assigneeId": member.user_id })).await;
        let comment = member.create_comment(&item, "Hi").await;
        let form = build_file_form("a.txt", "a");
        let comment = member.upload_attachment(&comment, form).await.expect(201);
        let ids = BTreeMap::from([
            ("attachments", comment["attachments"][0]["id"].clone()),
            ("avatars", team.avatar_id.clone()),
            ("comments", comment["id"].clone()),
            ("invites", invite["id"].clone()),
            ("items", item["id"].clone()),
            ("members", json!(owner.user_id)),
            ("notifications", member.fetch_notifications().await[0]["id"].clone()),
            ("projects", json!(project.id)),
            ("releases", release["id"].clone()),
            ("sprints", sprint["id"].clone()),
            ("workspaces", json!(project.workspace_id)),
        ]);
        Self { project, team, invite_code: invite["code"].clone(), ids }
    }

    /// Brings the sprint into the state that `route` needs.
    pub async fn prepare_sprint(&self, route: &str) {
        let sprint = json!({ "id": self.ids["sprints"] });
        match route {
            "POST /sprints/{id}/close" => self.project.start_sprint(&sprint).await.expect(200),
            "GET /sprints/{id}/result" => self.project.run_sprint(&sprint).await,
            _ => return,
        };
    }

    /// Returns the method of `route`, and its path with this fixture's ids.
    pub fn resolve_route(&self, route: &str) -> (reqwest::Method, String) {
        let (method, template) = route.split_once(' ').unwrap();
        let mut segments: Vec<&str> = template.split('/').collect();
        for index in 1..segments.len() {
            if segments[index].starts_with('{') {
                segments[index] = self.ids[segments[index - 1]].as_str().unwrap();
            }
        }
        (method.parse().unwrap(), segments.join("/"))
    }
}
