from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import func, select, text, update

from carrel.auth.cleanup import delete_expired_auth_records
from carrel.auth.codes import hash_code
from carrel.auth.models import SignInRequest
from tests.support.sign_in import (
    build_auth_header,
    create_address,
    get_error,
    post_code,
    post_email,
    request_code,
    sign_in_by_email,
)

WRONG_CODE = "UUUUUUUU"


@pytest.fixture
def pending_request(anonymous_client, mailer):
    return request_code(anonymous_client, mailer, create_address())


def expire_request(session_factory, request_id):
    with session_factory.begin() as db_session:
        db_session.execute(
            update(SignInRequest)
            .where(SignInRequest.id == request_id)
            .values(expires_at=func.now())
        )


def test_mailed_code_gives_a_token_for_a_new_account(anonymous_client, mailer):
    email = create_address()

    sign_in = sign_in_by_email(anonymous_client, mailer, email)

    account = anonymous_client.get("/account", headers=build_auth_header(sign_in)).json()
    assert account == sign_in["account"]
    assert account["email"] == email


def test_case_and_outer_spaces_of_an_address_do_not_matter(anonymous_client, mailer, user):
    sign_in = sign_in_by_email(anonymous_client, mailer, f"  {user.email.upper()} ")

    assert sign_in["account"]["id"] == str(user.id)


def test_case_spaces_and_hyphens_of_a_code_do_not_matter(anonymous_client, pending_request):
    request_id, code = pending_request

    response = post_code(anonymous_client, request_id, f" {code[:4].lower()} - {code[4:]}\n")

    assert response.status_code == 200


def test_letters_that_look_like_digits_count_as_those_digits(settings):
    assert hash_code("OIL0-abcd", settings=settings) == hash_code("0110ABCD", settings=settings)


def test_s8_user_signs_in_after_a_scanner_opened_the_link(
    anonymous_client, mailer, pending_request
):
    [link] = [line for line in mailer.mails[0].text.splitlines() if line.startswith("http")]
    assert anonymous_client.get(link).status_code == 200

    assert post_code(anonymous_client, *pending_request).status_code == 200


def test_link_page_allows_only_its_own_inline_script(anonymous_client):
    policy = anonymous_client.get("/auth/link").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'; script-src 'sha256-")
    assert "unsafe" not in policy


def test_code_does_not_work_with_another_request(anonymous_client, mailer):
    email = create_address()
    _, code = request_code(anonymous_client, mailer, email)
    other_request_id, _ = request_code(anonymous_client, mailer, email)

    assert get_error(post_code(anonymous_client, other_request_id, code)) == (400, "invalid_code")


def test_code_works_only_once(anonymous_client, pending_request):
    post_code(anonymous_client, *pending_request)

    assert get_error(post_code(anonymous_client, *pending_request)) == (400, "code_expired")


def test_concurrent_uses_of_a_code_give_one_token(anonymous_client, pending_request):
    with ThreadPoolExecutor(5) as executor:
        futures = [executor.submit(post_code, anonymous_client, *pending_request) for _ in range(5)]

    assert sorted(future.result().status_code for future in futures) == [200, 400, 400, 400, 400]


def test_concurrent_first_sign_ins_create_one_account(anonymous_client, mailer):
    email = create_address()
    requests = [request_code(anonymous_client, mailer, email) for _ in range(5)]

    with ThreadPoolExecutor(5) as executor:
        futures = [executor.submit(post_code, anonymous_client, *request) for request in requests]

    assert len({future.result().json()["account"]["id"] for future in futures}) == 1


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_request_allows_five_attempts(
    anonymous_client, pending_request, wrong_count, expected_status
):
    request_id, code = pending_request
    for _ in range(wrong_count):
        post_code(anonymous_client, request_id, WRONG_CODE)

    assert post_code(anonymous_client, request_id, code).status_code == expected_status


def test_expired_code_is_refused(anonymous_client, pending_request, session_factory):
    expire_request(session_factory, pending_request[0])

    assert get_error(post_code(anonymous_client, *pending_request)) == (400, "code_expired")


def test_code_is_not_stored_in_clear(pending_request, session_factory):
    request_id, code = pending_request

    with session_factory() as db_session:
        query = text("SELECT request::text FROM sign_in_requests AS request WHERE id = :id")
        row_text = db_session.scalar(query, {"id": UUID(request_id)})

    assert code not in row_text


def test_cleanup_deletes_only_expired_requests(anonymous_client, mailer, session_factory):
    email = create_address()
    expired_id, _ = request_code(anonymous_client, mailer, email)
    valid_id, _ = request_code(anonymous_client, mailer, email)
    expire_request(session_factory, expired_id)

    with session_factory.begin() as db_session:
        delete_expired_auth_records(db_session)
        remaining_ids = db_session.scalars(select(SignInRequest.id).filter_by(email=email)).all()

    assert remaining_ids == [UUID(valid_id)]


@pytest.mark.parametrize("email", ["", "no-at-sign", "a@example.com\r\nBcc: b@example.com"])
def test_invalid_address_sends_no_mail(anonymous_client, mailer, email):
    response = post_email(anonymous_client, email)

    assert get_error(response) == (422, "invalid_request")
    assert mailer.mails == []
