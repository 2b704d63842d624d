//! Decides which members a comment mentions.

use uuid::Uuid;

use crate::members::Member;

/// Returns the members among `picked_ids`, and those whom a typed `@name` identifies. A name that
/// several members share identifies none of them, except those in `previous_ids`.
pub fn resolve_mentions(
    body: &str,
    picked_ids: &[Uuid],
    previous_ids: &[Uuid],
    members: &[Member],
) -> Vec<Uuid> {
    let member_ids = members.iter().map(|member| member.user_id);
    let mut mentions: Vec<Uuid> = member_ids.filter(|id| picked_ids.contains(id)).collect();
    let names = list_names(members);
    // Uppercase, because the lowercase of a Greek sigma depends on its position in the word.
    let text = body.to_uppercase();
    for (index, _) in text.match_indices('@') {
        if text[..index].ends_with(char::is_alphanumeric) {
            continue;
        }
        let candidates = match_longest_name(&text[index + 1..], &names);
        let is_unique = candidates.len() == 1;
        mentions.extend(candidates.into_iter().filter(|id| is_unique || previous_ids.contains(id)));
    }
    mentions.sort_unstable();
    mentions.dedup();
    mentions
}

/// Returns each member's display name and first name, in uppercase.
fn list_names(members: &[Member]) -> Vec<(String, Uuid)> {
    let mut names = Vec::new();
    for member in members {
        let display_name = member.display_name.to_uppercase();
        if let Some((first_name, _)) = display_name.split_once(char::is_whitespace) {
            names.push((first_name.to_owned(), member.user_id));
        }
        names.push((display_name, member.user_id));
    }
    names
}

/// Returns the users who have the longest name that `text` starts with, as a whole word.
fn match_longest_name(text: &str, names: &[(String, Uuid)]) -> Vec<Uuid> {
    let is_word_character = |character: char| character.is_alphanumeric() || character == '_';
    let matches = names.iter().filter(|(name, _)| {
        text.strip_prefix(name).is_some_and(|rest| !rest.starts_with(is_word_character))
    });
    let max_length = matches.clone().map(|(name, _)| name.len()).max();
    matches.filter(|(name, _)| Some(name.len()) == max_length).map(|(_, id)| *id).collect()
}
