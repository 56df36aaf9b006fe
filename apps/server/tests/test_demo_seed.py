from dev.seed import studio


def test_seed_leaves_no_mail_to_print_after_the_demo_login(
    server_url, mailer, settings, database, monkeypatch
):
    def queue_decision_mail(client):
        database.execute(
            """INSERT INTO queued_mail
            (id, studio_id, recipient, subject, body, attempt_count, created_at, next_attempt_at)
            VALUES (gen_random_uuid(), %s, %s, 'Approved', '', 0, now(), now() + '1 hour')""",
            [client.studio["id"], studio.DEMO_EMAIL],
        )

    # The real records take over ten seconds to create.
    monkeypatch.setattr(studio, "create_demo_records", queue_decision_mail)

    studio.seed_demo_studio(server_url, mailer, settings.database_url)

    query = "SELECT subject FROM queued_mail WHERE recipient = %s"
    assert database.execute(query, [studio.DEMO_EMAIL]).fetchall() == []
