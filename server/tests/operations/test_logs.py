from framewalk.logs import describe_exception


def test_logged_exception_omits_its_message():
    email = "maya@example.com"
    try:
        raise ValueError(f"{email} is taken")
    except ValueError:
        event = describe_exception(None, "error", {"exc_info": True})

    assert event["error_type"] == "ValueError"
    assert email not in str(event)
