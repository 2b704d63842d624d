use crate::support::*;

/// Asserts that `file` gives the stories "Café, bar" (3 points, to do) and "Wi-Fi" (5, done).
async fn assert_reads_like_the_clean_file(file: &str) {
    let project = TestProject::start().await;

    let report = project.import_csv(file).await;

    assert_eq!(report["rows"], json!([]));
    assert_eq!(
        project.list_item_fields(&["title", "points", "status"]).await,
        json!([["Café, bar", 3, "todo"], ["Wi-Fi", 5, "done"]])
    );
}

macro_rules! test_formats {
    ($($name:ident: $file:expr,)*) => {$(
        #[tokio::test]
        async fn $name() {
            assert_reads_like_the_clean_file($file).await;
        }
    )*};
}

test_formats! {
    reads_a_clean_file: "Title,Points,Status\n\"Café, bar\",3,To Do\nWi-Fi,5,Done\n",
    reads_a_byte_order_mark_and_crlf: "\u{feff}Title,Points,Status\r\n\"Café, bar\",3,To Do\r\nWi-Fi,5,Done",
    reads_semicolons_and_decimal_commas: "Title;Points;Status\nCafé, bar;3,0;To Do\nWi-Fi;5,00;Done\n",
    reads_tabs: "Title\tPoints\tStatus\nCafé, bar\t3\tTo Do\nWi-Fi\t5\tDone\n",
    reads_any_case_and_spacing: " STATUS ;story_points;title\nTODO; 3 pts ; Café, bar \ndone.;5;Wi-Fi\n",
    reads_lines_above_the_header: "sep=;\nTitle;Spring plan\n\nTitle;Points;Status\nCafé, bar;3;\nWi-Fi;5;Done\n",
    reads_empty_rows_and_columns: ";Title;Points;Status;\n;;;;\n;Café, bar;3\n\n  \n;Wi-Fi;5;Done;;;\n",
    reads_a_repeated_header: "Title;Points;Status\nCafé, bar;3;\nTitle;Points;Status\nWi-Fi;5;Done\n",
}

macro_rules! test_refusals {
    ($($name:ident: $file:expr => $code:expr, $details:tt,)*) => {$(
        #[tokio::test]
        async fn $name() {
            let project = TestProject::start().await;

            let error = project.post_import($file).await.expect_error(422, $code);

            assert_includes(&error, json!($details));
            assert_eq!(project.list_items().await, json!([]));
        }
    )*};
}

test_refusals! {
    refuses_another_encoding: b"Title\n\"A\nB\"\nCaf\xe9\n" => "not_utf8", { "row": 3 },
    refuses_nul: "Title\nA\0\n" => "nul_character", { "row": 2 },
    refuses_a_file_without_a_title_column: "Invoices\nName;Amount\nAcme;3\n"
        => "missing_title_column", { "columns": ["Name", "Amount"] },
    refuses_two_title_columns: "Title,title\nA,B\n" => "duplicate_title_column", { "row": 1 },
    refuses_an_unclosed_quote: "Title,Points\r\nA,1\r\n\r\n\"B,2\r\nC,3\r\n" => "unclosed_quote", { "row": 4 },
    refuses_a_cell_after_the_last_column: "Title,Points\nCafé, bar,3\n"
        => "extra_cell", { "row": 2, "value": "3" },
    refuses_an_ambiguous_number: "Title;Points\nA;1\nB;1,000\n"
        => "ambiguous_number", { "row": 3, "value": "1,000" },
    refuses_an_ambiguous_parent: "Title,Parent\nA,\nA,\nB,A\n"
        => "ambiguous_parent", { "row": 4, "value": "A" },
    refuses_a_header_alone: "Title,Points\n" => "no_rows", { "field": "file" },
    refuses_more_than_10000_columns: format!("Title,Points\nA{}\n", ",".repeat(10_000))
        => "too_many_columns", { "field": "file" },
    refuses_more_than_20000_rows: format!("Title\n{}", "A\n".repeat(20_001))
        => "too_many_rows", { "field": "file" },
}

#[tokio::test]
async fn one_column_file_keeps_its_commas() {
    let project = TestProject::start().await;

    project.import_csv("Title\nCafé, bar; terrace\n").await;

    assert_eq!(project.list_items().await[0]["title"], "Café, bar; terrace");
}

#[tokio::test]
async fn file_of_20000_rows_is_accepted() {
    let project = TestProject::start().await;

    let path = format!("{}/import?dryRun=true", project.path());
    let response = project.admin.post_csv(&path, format!("Title\n{}", "A\n".repeat(20_000))).await;

    assert_eq!(response.expect(200)["counts"]["stories"], 20_000);
}

#[tokio::test]
async fn file_over_20_mib_is_refused() {
    let project = TestProject::start().await;

    let response = project.post_import(vec![b'A'; 20 * 1024 * 1024 + 1]).await;

    response.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn request_that_is_not_multipart_is_refused() {
    let project = TestProject::start().await;

    let response = project.admin.post(&format!("{}/import", project.path()), json!({})).await;

    response.expect_invalid_field("file");
}
