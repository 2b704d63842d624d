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
    reads_carriage_returns_alone: "Title;Points;Status\rCafé, bar;3;\rWi-Fi;5;Done\r",
    reads_tabs: "Title\tPoints\tStatus\nCafé, bar\t3\tTo Do\nWi-Fi\t5\tDone\n",
    reads_any_case_and_spacing: " STATUS ;story_points;title\nTODO; 3 pts ; Café, bar \ndone.;5;Wi-Fi\n",
    reads_lines_above_the_header: "sep=;\nTitle;Spring plan\n\nTitle;Points;Status\nCafé, bar;3;\nWi-Fi;5;Done\n",
    reads_empty_rows_and_columns: ";Title;Points;Status;\n;;;;\n;Café, bar;3\n\n  \n;Wi-Fi;5;Done;;;\n",
    reads_a_markdown_fence_and_rules: "```csv\nTitle;Points;Status\n---;---;---\nCafé, bar;3;\nWi-Fi;5;Done\n```\n",
    prefers_points_to_an_estimate_column: "Title;Estimate;Points;Status\nCafé, bar;16;3;\nWi-Fi;40;5;Done\n",
    reads_a_stray_quote_beside_a_multiline_cell: "Title;Points;Status;Size;Notes\nCafé, bar;3;;5\";\"A\nB\"\nWi-Fi;5;Done\n",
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
    refuses_two_unclosed_quotes: "Title,Notes\nA,\"one\nB,two\nC,\"three\n" => "unclosed_quote", { "row": 2 },
    refuses_a_second_table_with_more_columns: "Title,Points\nA,1\n\nTitle,Points,Status\nB,2,Done\n"
        => "second_header", { "row": 4 },
    refuses_joined_exports_whose_columns_differ: "Summary,Issue key,Sprint,Status\nA,X-1,S1,Done\nSummary,Issue key,Status\nB,X-2,Done\n"
        => "second_header", { "row": 3 },
    refuses_a_cell_after_the_last_column: "Title,Points\nCafé, bar,3\n"
        => "extra_cell", { "row": 2, "value": "3" },
    refuses_an_ambiguous_number: "Title;Points\nA;1\nB;1,000\n"
        => "ambiguous_number", { "row": 3, "value": "1,000" },
    refuses_an_ambiguous_rank: "Title,Rank\nA,2\nB,1.125\n"
        => "ambiguous_number", { "row": 3, "value": "1.125" },
    refuses_an_ambiguous_parent: "Title,Parent\nA,\nA,\nB,A\n"
        => "ambiguous_parent", { "row": 4, "value": "A" },
    refuses_a_header_alone: "Title,Points\n" => "no_rows", { "field": "file" },
    refuses_more_than_10000_columns: format!("Title,Points\nA{}\n", ",".repeat(10_000))
        => "too_many_columns", { "field": "file" },
    refuses_a_value_after_10000_empty_cells: format!("Title,Points\nA\n{}B\n", ",".repeat(10_001))
        => "too_many_columns", { "field": "file" },
    refuses_more_than_2000000_values: format!("Title{}\n{}", ",".repeat(199), format!("A{}\n", ",1".repeat(199)).repeat(10_000))
        => "too_many_cells", { "field": "file" },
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
async fn title_is_split_from_columns_whose_names_have_no_letters() {
    let project = TestProject::start().await;

    project.import_csv("#,Title\n1,Login\n").await;
    project.import_csv("Title;;\nLogout;;\n;;\n").await;

    assert_eq!(project.list_item_fields(&["title"]).await, json!([["Login"], ["Logout"]]));
}

#[tokio::test]
async fn placeholder_names_no_release_and_no_parent() {
    let project = TestProject::start().await;

    project.import_csv("Title,Release,Parent,Epic\nA,N/A,-,none\n").await;

    assert_eq!(project.list_item_fields(&["release", "description"]).await, json!([[null, ""]]));
}

#[tokio::test]
async fn symbol_as_a_status_is_reported() {
    let project = TestProject::start().await;

    let report = project.import_csv("Title,Status\nA,✅\nB,-\n").await;

    assert_eq!(list_reasons(&report), json!([[2, "unknown_status"]]));
}

#[tokio::test]
async fn linear_dates_classify_a_custom_status() {
    let project = TestProject::start().await;
    let file = "ID,Title,Status,Started,Completed,Canceled,Parent issue\n\
                X-1,A,Deployed,2027-01-04,2027-01-05,,\n\
                X-2,B,Designing,2027-01-04,,,\n\
                X-3,C,Dropped,2027-01-04,,2027-01-05,\n\
                X-4,D,Todo,2027-01-04,,,\n";

    let report = project.import_csv(file).await;

    assert_eq!(list_reasons(&report), json!([[4, "canceled"]]));
    assert_eq!(
        project.list_item_fields(&["title", "status"]).await,
        json!([["A", "done"], ["B", "in_progress"], ["D", "todo"]])
    );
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
