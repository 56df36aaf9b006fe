def get_body_fields(document, operation):
    reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    return set(document["components"]["schemas"][reference.rpartition("/")[2]]["properties"])


def test_create_accepts_every_field_that_an_edit_does(app):
    """The app folds an edit into an unsent create, which would otherwise drop the field."""
    document = app.openapi()
    edit_only_fields = set()
    for path, operations in document["paths"].items():
        create = document["paths"].get(path.rpartition("/{")[0], {}).get("post")
        if create and "patch" in operations:
            edit_fields = get_body_fields(document, operations["patch"])
            edit_only_fields |= edit_fields - get_body_fields(document, create)

    assert edit_only_fields == {"previous", "addPhotoIds", "removePhotoIds", "photoReplacements"}
