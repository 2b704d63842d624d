//! Fractional-index keys, identical to those of the npm package `fractional-indexing`.
//!
//! A key is an integer part followed by a fraction, both in base 62. The first character of the
//! integer part encodes its length: `a` to `z` for 1 to 26 digits, and `Z` to `A` for the negatives.

pub const MAX_KEY_LENGTH: usize = 1024;

const DIGITS: &[u8; 62] = b"0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";
const ZERO: u8 = b'0';
const MAX_DIGIT: u8 = b'z';
const FIRST_KEY: &[u8] = b"a0";
/// Not a valid key by itself, because no key could precede it.
const MIN_INTEGER: &[u8] = b"A00000000000000000000000000";

pub fn is_valid_key(key: &str) -> bool {
    split_key(key).is_some()
}

/// Returns a key that sorts after `before` and before `after`, where `None` is an open end.
/// Returns `None` when a bound is not a valid key, or the bounds are not in ascending order.
pub fn generate_key_between(before: Option<&str>, after: Option<&str>) -> Option<String> {
    let key = match (before, after) {
        (None, None) => FIRST_KEY.to_vec(),
        (None, Some(after)) => match split_key(after)? {
            (MIN_INTEGER, fraction) => [MIN_INTEGER, &find_midpoint(&[], Some(fraction))].concat(),
            (integer, []) => decrement_integer(integer),
            (integer, _) => integer.to_vec(),
        },
        (Some(before), Some(after)) if before >= after => return None,
        (Some(before), after) => {
            let (integer, fraction) = split_key(before)?;
            let after_fraction = match after {
                Some(after) => {
                    split_key(after).map(|(head, tail)| (head == integer).then_some(tail))?
                }
                None => None,
            };
            increment_integer(integer)
                .filter(|next| after.is_none_or(|after| next.as_slice() < after.as_bytes()))
                .unwrap_or_else(|| [integer, &find_midpoint(fraction, after_fraction)].concat())
        }
    };
    String::from_utf8(key).ok()
}

/// Splits a valid key into its integer part and its fraction.
fn split_key(key: &str) -> Option<(&[u8], &[u8])> {
    let key = key.as_bytes();
    let (integer, fraction) = key.split_at_checked(1 + count_integer_digits(*key.first()?)?)?;
    let is_valid = key.iter().all(u8::is_ascii_alphanumeric)
        && key != MIN_INTEGER
        && fraction.last() != Some(&ZERO);
    is_valid.then_some((integer, fraction))
}

fn count_integer_digits(head: u8) -> Option<usize> {
    match head {
        b'a'..=b'z' => Some(usize::from(head - b'a') + 1),
        b'A'..=b'Z' => Some(usize::from(b'Z' - head) + 1),
        _ => None,
    }
}

fn get_digit_value(digit: u8) -> usize {
    DIGITS.partition_point(|&candidate| candidate < digit)
}

/// Returns `None` for the largest integer.
fn increment_integer(integer: &[u8]) -> Option<Vec<u8>> {
    let index = integer.iter().rposition(|&digit| digit != MAX_DIGIT)?;
    Some(replace_digit(integer, index, DIGITS[get_digit_value(integer[index]) + 1], ZERO))
}

/// `integer` must be greater than `MIN_INTEGER`.
fn decrement_integer(integer: &[u8]) -> Vec<u8> {
    let index = integer.iter().rposition(|&digit| digit != ZERO).unwrap_or(0);
    replace_digit(integer, index, DIGITS[get_digit_value(integer[index]) - 1], MAX_DIGIT)
}

/// Sets the digit at `index`, and fills the rest of the length that the head encodes with `fill`.
fn replace_digit(integer: &[u8], index: usize, digit: u8, fill: u8) -> Vec<u8> {
    let mut result = [&integer[..index], &[digit]].concat();
    result.resize(1 + count_integer_digits(result[0]).unwrap_or(0), fill);
    result
}

/// Returns a fraction between `lower` and `upper`, where `None` stands for one.
fn find_midpoint(lower: &[u8], upper: Option<&[u8]>) -> Vec<u8> {
    let get_lower_digit = |index| lower.get(index).copied().unwrap_or(ZERO);
    let skip_lower = |count| lower.get(count..).unwrap_or_default();
    if let Some(upper) = upper {
        let shared =
            (0..upper.len()).take_while(|&index| get_lower_digit(index) == upper[index]).count();
        if shared > 0 {
            let (prefix, rest) = upper.split_at(shared);
            return [prefix, &find_midpoint(skip_lower(shared), Some(rest))].concat();
        }
    }
    let lower_value = get_digit_value(get_lower_digit(0));
    let upper_value = upper.map_or(DIGITS.len(), |upper| get_digit_value(upper[0]));
    match upper {
        _ if upper_value - lower_value > 1 => vec![DIGITS[(lower_value + upper_value).div_ceil(2)]],
        Some([first, _, ..]) => vec![*first],
        _ => [&[DIGITS[lower_value]], find_midpoint(skip_lower(1), None).as_slice()].concat(),
    }
}
