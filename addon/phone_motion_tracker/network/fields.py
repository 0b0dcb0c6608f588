"""Type and range checks for the fields of an untrusted JSON object."""

import re
from collections.abc import Callable
from typing import Any, TypeVar

from .errors import ProtocolError

Value = TypeVar("Value")
# Takes the field's name and its JSON value; returns the checked value or raises ProtocolError.
Validator = Callable[[str, Any], Value]

# Blender cuts a string at NUL, and a lone surrogate has no UTF-8 encoding.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class Fields(dict[str, Any]):
    def read_required(self, name: str, validate: Validator[Value]) -> Value:
        value = self.get(name)
        if value is None:
            raise ProtocolError(f"{name} is required")
        return validate(name, value)

    def read_optional(self, name: str, validate: Validator[Value]) -> Value | None:
        value = self.get(name)
        return None if value is None else validate(name, value)


def create_field_error(name: str, expected: str, value: object) -> ProtocolError:
    return ProtocolError(f"{name} must be {expected}, got {value!a:.40}")


def validate_boolean(name: str, value: object) -> bool:
    if not isinstance(value, bool):
        raise create_field_error(name, "true or false", value)
    return value


def create_number_validator(minimum: float, maximum: float) -> Validator[float]:
    def validate_number(name: str, value: object) -> float:
        # isinstance would accept a bool. NaN fails the comparison.
        if (type(value) is float or type(value) is int) and minimum <= value <= maximum:
            return float(value)
        raise create_field_error(name, f"a number in [{minimum:g}, {maximum:g}]", value)

    return validate_number


def create_integer_validator(minimum: int, maximum: int) -> Validator[int]:
    validate_number = create_number_validator(minimum, maximum)

    def validate_integer(name: str, value: object) -> int:
        number = validate_number(name, value)
        if not number.is_integer():
            raise create_field_error(name, "an integer", value)
        return int(number)

    return validate_integer


def create_array_validator(length: int, validate_item: Validator[float]) -> Validator[tuple[Any, ...]]:
    def validate_array(name: str, value: object) -> tuple[float, ...]:
        if not isinstance(value, list) or len(value) != length:
            raise create_field_error(name, f"an array of {length} numbers", value)
        return tuple(validate_item(name, item) for item in value)

    return validate_array


def create_text_validator(max_length: int, allow_empty: bool = False) -> Validator[str]:
    def validate_text(name: str, value: object) -> str:
        if not isinstance(value, str):
            raise create_field_error(name, "a string", value)
        if not value and not allow_empty:
            raise ProtocolError(f"{name} must not be empty")
        if len(value) > max_length:
            raise ProtocolError(f"{name} must have at most {max_length} characters, got {len(value)}", "limit_exceeded")
        if UNSTORABLE_CHARACTER.search(value):
            raise create_field_error(name, "text without NUL or lone surrogates", value)
        return value

    return validate_text
