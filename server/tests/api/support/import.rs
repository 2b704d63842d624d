use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};

use super::{TestClient, TestProject, TestResponse};

pub const JIRA_CSV: &str = include_str!("../../fixtures/jira.csv");
pub const LINEAR_CSV: &str = include_str!("../../fixtures/linear.csv");

impl TestClient {
    pub async fn post_csv(&self, path: &str, file: impl Into<Vec<u8>>) -> TestResponse {
        let form = Form::new().part("file", Part::bytes(file.into()).file_name("backlog.csv"));
        TestResponse::receive(self.build_request(Method::POST, path).multipart(form)).await
    }
}

impl TestProject {
    pub async fn post_import(&self, file: impl Into<Vec<u8>>) -> TestResponse {
        self.admin.post_csv(&format!("{}/import", self.path()), file).await
    }

    /// Returns the report.
    pub async fn import_csv(&self, file: &str) -> Value {
        self.post_import(file).await.expect(200)
    }

    pub async fn export_csv(&self, client: &TestClient) -> String {
        let request = client.build_request(Method::GET, &format!("{}/export", self.path()));
        let response = request.send().await.unwrap().error_for_status().unwrap();
        String::from_utf8(response.bytes().await.unwrap().into()).unwrap()
    }

    /// Returns the items in rank order. Each also has its `parent`'s title and its `release`'s name.
    pub async fn list_items(&self) -> Value {
        let changes = self.pull(0).await;
        let find_field = |records: &str, id: &Value, field: &str| {
            let record =
                changes[records].as_array().unwrap().iter().find(|other| other["id"] == *id);
            json!(record.map(|record| &record[field]))
        };
        let mut items = changes["items"].as_array().unwrap().clone();
        items.sort_by_key(|item| item["rank"].as_str().unwrap().to_owned());
        for item in &mut items {
            item["parent"] = find_field("items", &item["parentId"], "title");
            item["release"] = find_field("releases", &item["releaseId"], "name");
        }
        json!(items)
    }

    /// Returns the values of `fields` for each item of `list_items`.
    pub async fn list_item_fields(&self, fields: &[&str]) -> Value {
        let items = self.list_items().await;
        let select_fields =
            |item: &Value| fields.iter().map(|field| item[field].clone()).collect::<Value>();
        items.as_array().unwrap().iter().map(select_fields).collect()
    }
}

/// Returns `[row, code]` for each reason in an import's report.
pub fn list_reasons(report: &Value) -> Value {
    let rows = report["rows"].as_array().unwrap().iter();
    rows.flat_map(|row| {
        row["reasons"].as_array().unwrap().iter().map(|reason| json!([row["row"], reason["code"]]))
    })
    .collect()
}
