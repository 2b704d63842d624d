//! Validates and generates the ranks of items.

use crate::{
    error::{ApiError, ApiResult},
    project_transaction::ProjectTransaction,
    rank::{MAX_KEY_LENGTH, generate_key_between, is_valid_key},
};

/// Returns a rank after every item of the project.
pub async fn generate_last_rank(transaction: &mut ProjectTransaction) -> ApiResult<String> {
    let last_rank = sqlx::query_scalar!(
        "SELECT rank FROM items WHERE project_id = $1 ORDER BY rank DESC LIMIT 1",
        transaction.project.id,
    )
    .fetch_optional(transaction.connection())
    .await?;
    generate_rank(last_rank.as_deref(), None)
}

/// Returns `count` ascending ranks after every item of the project.
pub async fn generate_last_ranks(
    transaction: &mut ProjectTransaction,
    count: usize,
) -> ApiResult<Vec<String>> {
    let mut ranks = vec![generate_last_rank(transaction).await?];
    for index in 1..count {
        ranks.push(generate_rank(Some(&ranks[index - 1]), None)?);
    }
    Ok(ranks)
}

pub fn validate_rank(rank: &str) -> ApiResult<()> {
    if rank.len() > MAX_KEY_LENGTH || !is_valid_key(rank) {
        let requirement =
            format!("must be a fractional-index key of at most {MAX_KEY_LENGTH} characters");
        return Err(ApiError::invalid_field("rank", requirement));
    }
    Ok(())
}

pub fn generate_rank(before: Option<&str>, after: Option<&str>) -> ApiResult<String> {
    generate_key_between(before, after).filter(|rank| rank.len() <= MAX_KEY_LENGTH).ok_or_else(
        || {
            ApiError::invalid_field(
                "rank",
                format!("has no free key of at most {MAX_KEY_LENGTH} characters at this position"),
            )
        },
    )
}
