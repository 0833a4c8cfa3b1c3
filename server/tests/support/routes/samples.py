from tests.support.routes import admin_samples, dealer_samples, sales_samples

SAMPLES = [*dealer_samples.SAMPLES, *sales_samples.SAMPLES, *admin_samples.SAMPLES]
