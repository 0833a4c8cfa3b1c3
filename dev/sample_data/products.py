from dealerlane.catalog.schemas import ProductInput, ProductLineInput
from dealerlane.catalog.service import create_product, create_product_line
from dev.sample_data.sample import Sample
from dev.sample_data.staff import ADMIN_ACCOUNT

# code, name, list price
PRODUCTS_BY_LINE = {
    "Servo systems": [
        ("SD-400", "Servo drive 400 W", "1420"),
        ("SD-750", "Servo drive 750 W", "1880"),
        ("SD-1500", "Servo drive 1.5 kW", "2760"),
        ("SM-400", "Servo motor 400 W", "940"),
        ("SM-750", "Servo motor 750 W", "1260"),
        ("EC-05", "Encoder cable 5 m", "86.50"),
    ],
    "Controllers": [
        ("PX-16", "PLC 16-point", "860"),
        ("PX-32", "PLC 32-point", "1350"),
        ("HM-070", 'Touch panel 7"', "620"),
        ("HM-100", 'Touch panel 10"', "1180"),
        ("RX-16", "Remote I/O module", "385"),
    ],
    "Inverters": [
        ("VF-022", "Inverter 2.2 kW", "780"),
        ("VF-075", "Inverter 7.5 kW", "1690"),
        ("VF-150", "Inverter 15 kW", "2950"),
        ("BR-300", "Braking resistor 300 W", "128"),
    ],
    "Sensors": [
        ("PS-12", "Proximity sensor M12", "48.80"),
        ("LS-200", "Laser distance sensor", "1560"),
        ("LC-600", "Safety light curtain", "2240"),
    ],
}


async def add_products(sample: Sample) -> None:
    context = await sample.act_as(ADMIN_ACCOUNT)
    for line_name, products in PRODUCTS_BY_LINE.items():
        line = await create_product_line(context, ProductLineInput(name=line_name))
        sample.product_line_ids[line_name] = line.id
        for code, name, list_price in products:
            body = ProductInput(
                code=code, name=name, product_line_id=line.id, list_price=list_price, unit="pcs"
            )
            sample.product_ids[code] = (await create_product(context, body)).id
