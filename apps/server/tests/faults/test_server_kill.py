import os

from corbel.units import MEGABYTE
from tests.factories import build_photo, decode_response_image
from tests.faults.factories import build_padded_pdf, build_upload, send_partial_request
from tests.utilities import wait_until


def kill_during_uploads(deployment, owner, content):
    """Kill and restart the server during two uploads, and return their requests by media path."""
    uploads = dict(build_upload(owner, "drawingRevision", content) for _ in range(2))
    incomplete_request, uncommitted_request = uploads.values()

    with deployment.connect_to_database() as connection:
        # The row lock suspends the complete upload after it has written its files.
        connection.execute("SELECT FROM studios FOR UPDATE")
        with (
            send_partial_request(incomplete_request, 2 * MEGABYTE),
            send_partial_request(uncommitted_request, len(uncommitted_request.content)),
        ):
            assert wait_until(lambda: list(deployment.media_directory.glob("staging/*/full")))
            deployment.kill_server()
    # Only a staging directory that is older than its retention period is removed.
    for path in deployment.list_temporary_paths():
        os.utime(path, (0, 0))
    deployment.start_server()
    return uploads


def test_kill_loses_nothing_acknowledged(deployment):
    owner = deployment.create_owner()
    visit = owner.create_visit(owner.create_project(), [build_photo((64, 48))])

    kill_during_uploads(deployment, owner, build_padded_pdf(4 * MEGABYTE))

    assert owner.list_records("visit") == [visit]
    assert decode_response_image(owner.get(f"/media/{visit['photoIds'][0]}")).size == (64, 48)


def test_killed_upload_leaves_nothing_until_it_is_repeated(deployment):
    owner = deployment.create_owner()
    content = build_padded_pdf(4 * MEGABYTE)

    uploads = kill_during_uploads(deployment, owner, content)

    assert wait_until(lambda: not deployment.list_temporary_paths())
    for media_path, request in uploads.items():
        assert owner.get(media_path).status_code == 404
        owner.send(request).raise_for_status()
        assert owner.get(media_path).content == content
