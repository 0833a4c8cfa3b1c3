from io import BytesIO

from PIL import Image

from tests.support.processes import approve_process


def build_return_body(shipment, qty, **fields):
    """Return `qty` of the first product of `shipment`."""
    return {
        "orderId": shipment["orderId"],
        "productId": shipment["lines"][0]["productId"],
        "qty": qty,
        "reason": "Arrived damaged",
    } | fields


def request_return(user, shipment, qty, **fields):
    """Return the response, whatever its status."""
    return user.request("POST", "/returns", build_return_body(shipment, qty, **fields))


def submit_return(user, shipment, qty, **fields):
    return user.post("/returns", build_return_body(shipment, qty, **fields))


def create_approved_return(company, dealer, shipment, qty):
    record = submit_return(dealer, shipment, qty)
    approve_process(company.salesperson, record)
    return record


def receive_return(warehouse, record, **body):
    return warehouse.post(f"/returns/{record['id']}/receive", body)


def cancel_return(user, record):
    return user.post(f"/returns/{record['id']}/cancel", {"reason": "Repaired on site"})


def reload_return(user, record):
    return user.get(f"/returns/{record['id']}")


def get_returnable_qty(user, shipment):
    return user.get(f"/orders/{shipment['orderId']}")["lines"][0]["returnableQty"]


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def request_upload(user, content):
    """Return the response, whatever its status."""
    files = {"photo": ("photo.jpg", content, "image/jpeg")}
    return user.request("POST", "/returns/photos", files=files)


def upload_photo(user, content=None):
    response = request_upload(user, content or encode_image())
    assert response.status_code == 201, response.text
    return response.json()["photoPath"]
