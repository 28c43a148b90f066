use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde_json::{Value, json};

pub fn list_unusual_values() -> Vec<Value> {
    let texts = [
        "",
        " ",
        "\0",
        "a\r\nb",
        "%_\\'\"<>",
        "İß𝒳\u{202e}é",
        "NaN",
        "inf",
        "1e400",
        "999999999999.99",
        "9999-12-31",
        "0000-01-01",
        "-009999-01-01",
        "00000000-0000-0000-0000-000000000000",
    ];
    let numbers =
        [-1, 0, 9999, -9999, i16::MAX.into(), u16::MAX.into(), i32::MAX.into(), i32::MIN.into(), i64::MAX, i64::MIN];
    let others = [
        json!("9".repeat(6000)),
        json!(1e300),
        json!(0.5),
        json!(null),
        json!(true),
        json!([]),
        json!([null]),
        json!({}),
    ];
    texts.map(Value::from).into_iter().chain(numbers.map(Value::from)).chain(others).collect()
}

/// Cursors that decode, in the shapes of the lists' sort keys, with extreme values.
pub fn list_unusual_cursors() -> Vec<Value> {
    let (id, time) = ("ffffffff-ffff-ffff-ffff-ffffffffffff", "-009000-01-01T00:00:00Z");
    let keys = [
        json!(i64::MIN),
        json!([time, id]),
        json!(["-009000-01-01", time, id]),
        json!([i64::MAX, "\0"]),
        json!([time, "\0"]),
    ];
    keys.iter().map(|key| BASE64_URL_SAFE_NO_PAD.encode(key.to_string()).into()).collect()
}

pub fn format_value(value: &Value) -> String {
    value.as_str().map_or_else(|| value.to_string(), str::to_owned)
}

pub fn list_unusual_texts() -> Vec<String> {
    list_unusual_values().iter().map(format_value).collect()
}
