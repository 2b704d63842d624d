//! The OpenAPI document, generated from the handlers.

use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{error::ErrorBody, import::ImportErrorDetails, items::ItemConflict, router};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Furlong API",
        description = "A successful write to a project answers with a `Project-Version` header. \
                       In a PATCH, an absent field is unchanged and `null` clears it."
    ),
    components(schemas(ErrorBody, ImportErrorDetails, ItemConflict)),
    security(("bearer" = []))
)]
struct BaseDocument;

pub fn build_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(router::collect_routes().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));

    let error_response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", Content::new(Some(Ref::from_schema_name("Error"))))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.tags = None;
            operation.responses.responses.insert("default".into(), error_response.clone().into());
        }
    }
    document
}
