"""A valid request of one route. `{name}` in a text stands for a value of the populated company."""

import json
import re
from copy import deepcopy
from dataclasses import dataclass
from urllib.parse import quote

from tests.support.returns import encode_image
from tests.support.routes.document import ROUTES, Route

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
ROUTES_BY_PATTERN = {PLACEHOLDER_PATTERN.sub("*", str(route)): route for route in ROUTES}
UPLOAD_ROUTE = "POST /returns/photos"


@dataclass(frozen=True)
class Sample:
    """`inputs` has the keys `path`, `query` and, where the request has one, `body`."""

    actor: str
    route: Route
    inputs: dict

    def __str__(self):
        return str(self.route)

    def fill_inputs(self, values):
        text = PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], json.dumps(self.inputs))
        return json.loads(text)


def build_sample(actor, request_line, **fields):
    """`fields` are the query of a GET, and the body of any other request."""
    route = ROUTES_BY_PATTERN[PLACEHOLDER_PATTERN.sub("*", request_line)]
    placeholders = [match[0] for match in PLACEHOLDER_PATTERN.finditer(request_line)]
    path = dict(zip(PLACEHOLDER_PATTERN.findall(route.path), placeholders, strict=True))
    inputs = {"path": path, "query": fields if route.method == "GET" else {}}
    if ("body",) in route.schemas:
        inputs["body"] = fields
    return Sample(actor, route, inputs)


def get_input(inputs, position):
    """Return None where `inputs` has nothing at `position`."""
    value = inputs
    try:
        for key in position:
            value = value[key]
    except (LookupError, TypeError):
        return None
    return value


def replace_input(inputs, position, value):
    """Return a copy of `inputs`, unchanged if the parent of `position` is not in it."""
    copy = deepcopy(inputs)
    parent, key = get_input(copy, position[:-1]), position[-1]
    if isinstance(parent, list) and key == 0:
        parent[:1] = [value]
    elif isinstance(parent, dict):
        parent[key] = value
    return copy


def encode_url_part(value):
    return quote(str(value), safe="", errors="surrogatepass")


def send_request(user, route, inputs, headers=None, content=None):
    """Encode without the HTTP client's checks, which refuse some of the input under test."""
    path = route.path.format_map(
        {name: encode_url_part(value) for name, value in inputs["path"].items()}
    )
    query = "&".join(f"{name}={encode_url_part(value)}" for name, value in inputs["query"].items())
    url = f"{path}?{query}"
    if content is None and str(route) == UPLOAD_ROUTE:
        return user.request("POST", url, headers=headers, files={"photo": encode_image()})
    if content is None and "body" in inputs:
        content = json.dumps(inputs["body"])
    headers = {"Content-Type": "application/json"} | (headers or {})
    return user.request(route.method, url, headers=headers, content=content, follow_redirects=False)
