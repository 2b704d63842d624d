//! What an import reads from the project.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::{columns::Source, draft::format_import_key, text::normalize_name};
use crate::{items::ItemType, projects::Project};

pub struct StoredItem {
    pub id: Uuid,
    pub title: String,
    pub sprint_id: Option<Uuid>,
    item_type: ItemType,
    parent_id: Option<Uuid>,
    import_key: Option<String>,
    import_alias: Option<String>,
}

pub struct StoredRecords {
    items: HashMap<Uuid, StoredItem>,
    item_ids_by_key: HashMap<String, Uuid>,
    /// By normalized email address and display name.
    member_ids: HashMap<String, Vec<Uuid>>,
    /// By normalized name. A released release accepts no items, and has `None`.
    pub release_ids: HashMap<String, Option<Uuid>>,
}

impl StoredRecords {
    pub fn find_imported(&self, import_key: &str) -> Option<&StoredItem> {
        self.items.get(self.item_ids_by_key.get(import_key)?)
    }

    /// Returns `item` if it is a story, and its story if it is a task.
    pub fn find_story(&self, item: &StoredItem) -> Option<&StoredItem> {
        let story = self.items.get(&item.parent_id.unwrap_or(item.id))?;
        (story.item_type == ItemType::Story).then_some(story)
    }

    pub fn find_member_ids(&self, name: &str) -> Option<&[Uuid]> {
        self.member_ids.get(&normalize_name(name)).map(Vec::as_slice)
    }
}

pub async fn select_stored_records(
    connection: &mut PgConnection,
    project: &Project,
) -> sqlx::Result<StoredRecords> {
    let items = sqlx::query_as!(
        StoredItem,
        r#"SELECT id, title, sprint_id, type AS "item_type: ItemType", parent_id, import_key, import_alias
           FROM items WHERE project_id = $1"#,
        project.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut item_ids_by_key = HashMap::new();
    for item in &items {
        // The item's own id makes the project's export a repeat in that project.
        let own_key = Some(format_import_key(Source::Furlong, &item.id.to_string()));
        let keys = [own_key, item.import_key.clone(), item.import_alias.clone()];
        item_ids_by_key.extend(keys.into_iter().flatten().map(|key| (key, item.id)));
    }
    // Of two releases with one name, the open one comes last and so is kept.
    let release_ids = sqlx::query!(
        "SELECT name, CASE WHEN state = 'open' THEN id END AS open_id FROM releases
         WHERE project_id = $1 ORDER BY state DESC, start_date, id",
        project.id,
    )
    .map(|release| (normalize_name(&release.name), release.open_id))
    .fetch_all(&mut *connection)
    .await?;
    Ok(StoredRecords {
        items: items.into_iter().map(|item| (item.id, item)).collect(),
        item_ids_by_key,
        member_ids: select_member_ids(connection, project.workspace_id).await?,
        release_ids: release_ids.into_iter().collect(),
    })
}

async fn select_member_ids(
    connection: &mut PgConnection,
    workspace_id: Uuid,
) -> sqlx::Result<HashMap<String, Vec<Uuid>>> {
    let members = sqlx::query!(
        "SELECT id, email, display_name FROM memberships JOIN users ON id = user_id
         WHERE workspace_id = $1",
        workspace_id,
    )
    .fetch_all(connection)
    .await?;
    let mut member_ids: HashMap<_, Vec<_>> = HashMap::new();
    for member in &members {
        member_ids.entry(normalize_name(&member.display_name)).or_default().push(member.id);
    }
    // An address identifies its owner, even if someone has it as a display name.
    member_ids.extend(members.into_iter().map(|member| (member.email, vec![member.id])));
    Ok(member_ids)
}
