import resource
from contextlib import contextmanager
from io import BytesIO

import pytest

from corbel.media.processing import write_photo_files
from corbel.units import MEGABYTE
from tests.factories import build_photo
from tests.faults.factories import build_noise_photo, build_padded_pdf, build_upload
from tests.utilities import get_error

MAX_FILE_BYTE_COUNT = MEGABYTE // 2


@contextmanager
def limit_file_size(max_byte_count):
    """A child process inherits the limit, and its writes past it fail as on a full disk."""
    original_limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (max_byte_count, original_limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, original_limits)


def test_upload_that_does_not_fit_is_retryable_and_leaves_no_file(stopped_deployment):
    deployment = stopped_deployment
    # Python 3.11 would cache a truncated .pyc file.
    deployment.environment["PYTHONDONTWRITEBYTECODE"] = "1"
    with limit_file_size(MAX_FILE_BYTE_COUNT):
        deployment.start_server()
    owner = deployment.create_owner()
    uploads = [
        build_upload(owner, "visit", build_noise_photo(1200)),
        build_upload(owner, "drawingRevision", build_padded_pdf(MAX_FILE_BYTE_COUNT)),
        # A file above 1 MB fails earlier, in the spool directory.
        build_upload(owner, "drawingRevision", build_padded_pdf(20 * MEGABYTE)),
    ]

    for media_path, request in uploads:
        assert get_error(owner.send(request)) == (507, "server_storage_full")
        assert owner.get(media_path).status_code == 404

    assert deployment.list_temporary_paths() == []
    assert owner.create_visit(owner.create_project(), [build_photo()])


def test_photo_whose_last_bytes_do_not_fit_is_not_stored_truncated(tmp_path):
    photo = build_photo()
    write_photo_files(BytesIO(photo), tmp_path)
    byte_count = (tmp_path / "full").stat().st_size

    with pytest.raises(OSError, match="File too large"), limit_file_size(byte_count - 1):
        write_photo_files(BytesIO(photo), tmp_path)
