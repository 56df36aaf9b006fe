from decimal import Decimal

import pytest
from hypothesis import given, seed, settings, strategies

from corbel.fees.models import MAX_AMOUNT
from corbel.fees.schemas import parse_amount
from corbel.formatting import format_amount


@pytest.mark.parametrize(
    ("amount", "currency", "expected_text"),
    [
        ("140000", "INR", "1,40,000.00"),
        ("140000", "USD", "140,000.00"),
        ("-500", "GBP", "−500.00"),
        ("0", "INR", "0.00"),
        ("999999999999.99", "INR", "9,99,99,99,99,999.99"),
    ],
)
def test_amount_is_grouped_for_its_currency(amount, currency, expected_text):
    assert format_amount(Decimal(amount), currency) == expected_text


@seed(20270109)
@settings(database=None, deadline=None, max_examples=300)
@given(
    strategies.decimals(-MAX_AMOUNT, MAX_AMOUNT, places=2), strategies.sampled_from(["INR", "USD"])
)
def test_formatted_amount_keeps_every_digit(amount, currency):
    text = format_amount(amount, currency)

    assert parse_amount(text.replace(",", "").replace("−", "-")) == amount
