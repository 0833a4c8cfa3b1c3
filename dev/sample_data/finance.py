from dev.sample_data.sample import Sample


async def simulate_day(sample: Sample) -> None:
    return None
