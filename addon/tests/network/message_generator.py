"""The protocol's example messages, and seeded corruptions of them."""

import json
from pathlib import Path

EXAMPLES = json.loads((Path(__file__).parents[3] / "docs" / "protocol-examples.json").read_bytes())

MISTYPED_VALUES = ("null", "true", '""', '"1"', '"\\u0000"', '"\\ud800"', "[]", "{}", "[1,2]", "[0,0,0,0]", "-1", "0.5")
NON_FINITE_VALUES = ("NaN", "Infinity", "-Infinity", "1e999", "[NaN,0]", "[0,NaN,0]", "[0,0,Infinity,1]")
HUGE_VALUES = ("1e308", "9" * 400, "9" * 5000, f'"{"x" * 300}"', f'"{"x" * 8200}"', "[1e39,0,0]", str([0] * 2000))
# The largest and smallest values that the parser accepts for some field.
BOUNDARY_VALUES = ("0", "1", "120", "1e-6", "1e6", "1e13", "-1e13", "9007199254740991", "[1e6,-1e6,1e6]", "[2,0,0,0]")


def replace_field(message, name, value_json):
    """Return the encoded message with a field set to raw JSON text, which may be invalid."""
    return json.dumps(message | {name: "PLACEHOLDER"}).replace('"PLACEHOLDER"', value_json).encode()


def truncate_message(generator, message):
    data = json.dumps(message, ensure_ascii=False).encode()
    return data[: generator.randrange(len(data))]


def corrupt_byte(generator, message):
    data = bytearray(json.dumps(message).encode())
    data[generator.randrange(len(data))] = generator.randrange(256)
    return bytes(data)


def nest_field(generator, message):
    depth = generator.choice((8, 9, 100, 1200))
    opening, closing = generator.choice((("[", "]"), ('{"a":', "}")))
    return replace_field(message, generator.choice([*message, "unknown"]), f"{opening * depth}0{closing * depth}")


def create_value_mutation(values):
    return lambda generator, message: replace_field(message, generator.choice(list(message)), generator.choice(values))


MUTATIONS = {
    "truncated": truncate_message,
    "corrupted": corrupt_byte,
    "nested": nest_field,
    "mistyped": create_value_mutation(MISTYPED_VALUES),
    "non_finite": create_value_mutation(NON_FINITE_VALUES),
    "huge": create_value_mutation(HUGE_VALUES),
    "boundary": create_value_mutation(BOUNDARY_VALUES),
}


def generate_messages(generator, count, mutation_names=tuple(MUTATIONS)):
    for _ in range(count):
        yield MUTATIONS[generator.choice(mutation_names)](generator, generator.choice(EXAMPLES["toAddon"]))
