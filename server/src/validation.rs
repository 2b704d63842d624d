//! Rules for input that several resources share. Lengths count Unicode code points.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};

use crate::error::{ApiError, ApiResult};

pub const NAME_LENGTH: RangeInclusive<usize> = 1..=100;
const EMAIL_LENGTH: RangeInclusive<usize> = 1..=254;
const YEARS: RangeInclusive<i32> = 1970..=9999;

pub fn validate_text(field: &str, value: &str, length: RangeInclusive<usize>) -> ApiResult<()> {
    if value.contains('\0') {
        return Err(ApiError::invalid_field(field, "must not contain the NUL character"));
    }
    let character_count = value.chars().count();
    if !length.contains(&character_count) {
        let (min, max) = length.into_inner();
        let requirement = format!("must be {min} to {max} characters, got {character_count}");
        return Err(ApiError::invalid_field(field, requirement));
    }
    Ok(())
}

/// Trims `value` and validates the result.
pub fn parse_text(field: &str, value: &str, length: RangeInclusive<usize>) -> ApiResult<String> {
    let trimmed = value.trim();
    validate_text(field, trimmed, length)?;
    Ok(trimmed.to_owned())
}

pub fn parse_name(field: &str, value: &str) -> ApiResult<String> {
    parse_text(field, value, NAME_LENGTH)
}

/// Returns the address as it is stored: trimmed and in lowercase.
pub fn parse_email(value: &str) -> ApiResult<String> {
    let email = parse_text("email", value, EMAIL_LENGTH)?.to_lowercase();
    match email.parse::<lettre::Address>() {
        Ok(_) => Ok(email),
        Err(_) => Err(ApiError::invalid_field("email", "must be an email address")),
    }
}

pub fn validate_date(field: &str, date: NaiveDate) -> ApiResult<()> {
    if YEARS.contains(&date.year()) {
        return Ok(());
    }
    let (min, max) = YEARS.into_inner();
    Err(ApiError::invalid_field(field, format!("must be in the years {min} to {max}, got {date}")))
}
