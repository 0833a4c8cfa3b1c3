"""Hypothesis strategies for malformed and extreme input."""

import base64
import json

from hypothesis import strategies as st

ODD_TEXTS = [
    *("", " ", "\x00", "a\x00b", "\ud800", "ok\udfff", "\u200b", "\u202e", "\ufffe", "\n\r\t"),
    *("%", "_", "\\", "'; --", "{0}", "-", "ß" * 40, "ﷺ" * 40, "😀" * 100, "字" * 500, "x" * 5000),
]
ODD_NUMBERS = [
    *(0, -1, 1, 180, 999_999, 1_000_000, 2**31, 2**63, 10**400, -(10**400), 0.1, 1e308, -0.0),
    *(float("inf"), float("nan"), "NaN", "1e999", "0.001", "0.01", "-0", "1,2", "１２。５", "²"),
    *("9999999999.99", "-9999999999.99", "10000000000", "9" * 40, "." + "9" * 39, "9" * 5000),
]
ODD_DATES = [
    *("0000-01-01", "0001-01-01", "2000-01-01", "2199-12-31", "9999-12-31", "2027-02-30"),
    *("2000-01", "2199-12", "2027-13", "2027-01\n", "٢٠٢٧-٠١-٠١", "2027-01-01T00:00:00"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2099-12-31"),
]
ODD_IDS = ["00000000-0000-0000-0000-000000000000", "f" * 32, "urn:uuid:0", "../auth/me"]


def nest_value(depth):
    return json.loads("[" * depth + "]" * depth)


def encode_cursor(values):
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


texts = st.sampled_from(ODD_TEXTS) | st.text(st.characters(), max_size=30)
numbers = st.sampled_from(ODD_NUMBERS) | st.integers(-5, 2000)
dates = st.sampled_from(ODD_DATES) | st.dates().map(str)
scalars = st.none() | st.booleans() | texts | numbers | dates | st.sampled_from(ODD_IDS)
json_values = (
    scalars
    | st.lists(scalars, max_size=3)
    | st.dictionaries(texts, scalars, max_size=3)
    | st.integers(1, 200).map(nest_value)
)
# Every list's sort keys end in an id, so these get past the cursor's own validation.
cursors = st.builds(
    lambda keys, last_id: encode_cursor([*keys, last_id]),
    st.lists(texts | numbers | dates, max_size=3),
    st.sampled_from(ODD_IDS[:2]) | numbers,
)
header_values = st.binary(max_size=300).map(lambda value: value.translate(None, b"\r\n\x00"))
content_types = st.sampled_from(
    [
        *("", "text/plain", "application/x-www-form-urlencoded", "application/vnd.api+json"),
        *("application/json; charset=utf-16", "multipart/form-data", "multipart/mixed"),
        *("multipart/form-data; boundary=x", "multipart/form-data; boundary=x; charset=none"),
    ]
)
headers = st.fixed_dictionaries(
    {},
    optional={
        "Content-Type": content_types,
        "Idempotency-Key": st.just("key") | header_values,
        "Authorization": header_values.map(b"Bearer ".__add__),
    },
)
raw_bodies = st.binary(max_size=50) | st.sampled_from(
    [
        *(b"null", b"{", b"\xff\xfe{\x00}\x00", b"[" * 100_000, b'{"a":' * 50_000, b"9" * 5000),
        *(b"[" * 900 + b"]" * 900, b"photo=x", b"--x\r\n\r\n--x--"),
        b'--x\r\nContent-Disposition: form-data; name="photo"\r\n\r\n\xff\r\n--x--',
        b'--x\r\nContent-Disposition: form-data; name="photo"; filename="\xff"\r\n\r\n\r\n--x--',
    ]
)


def build_plausible_values(position, schema, known_ids):
    """Values of the type that `schema` asks for, many of which pass validation."""
    if position == ("query", "cursor"):
        return cursors
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    if schema.get("format") == "uuid":
        return st.sampled_from(known_ids)
    if schema.get("format") in ("date", "date-time") or position[-1] == "month":
        return dates
    if schema.get("type") == "integer" or "examples" in schema:
        return numbers
    return st.booleans() if schema.get("type") == "boolean" else texts


def build_mutations(route, known_ids):
    """Lists of (position, value). An id of `known_ids` is mostly that of another kind of record."""
    positions = list(route.schemas)
    plausible_mutations = [
        st.tuples(st.just(position), build_plausible_values(position, schema, known_ids))
        for position, schema in route.schemas.items()
        if schema.get("type") not in ("object", "array")
    ]
    return st.lists(st.one_of(plausible_mutations), min_size=1, max_size=2) | st.tuples(
        st.tuples(st.sampled_from(positions), json_values)
    )
