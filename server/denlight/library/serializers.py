from typing import Any

from rest_framework import serializers

from denlight.accounts.models import User
from denlight.common import limits
from denlight.common.serializers import (
    CamelCaseModelSerializer,
    PlanBlockSerializer,
    validate_plan_size,
)
from denlight.library.models import MAX_STARS, MIN_STARS, ItemKind, LibraryItem, ReportReason
from denlight.library.queries import ItemSort

MAX_OFFSET = 1_000_000
SUMMARY_FIELDS = ["kind", "title", "summary", "minutes", "blockType", "tags", "supplies"]
DETAIL_FIELDS = ["prepMinutes", "body", "blocks"]


class ItemContentSerializer(CamelCaseModelSerializer[Any]):
    tags = serializers.ListField(
        child=serializers.CharField(max_length=limits.MAX_TAG_LENGTH),
        max_length=limits.MAX_TAG_COUNT,
    )
    supplies = serializers.ListField(child=serializers.CharField())
    blocks = serializers.ListField(
        child=PlanBlockSerializer(),
        max_length=limits.MAX_BLOCKS_PER_MEETING,
        validators=[validate_plan_size],
    )

    def validate_supplies(self, supplies: list[str]) -> list[str]:
        if len("\n".join(supplies)) > limits.MAX_SUPPLIES_LENGTH:
            raise serializers.ValidationError(
                f"supplies exceeds {limits.MAX_SUPPLIES_LENGTH} characters."
            )
        return supplies


class LibraryContentSerializer(ItemContentSerializer):
    class Meta:
        model = LibraryItem
        fields = SUMMARY_FIELDS + DETAIL_FIELDS
        extra_kwargs = {name: {"required": True} for name in fields}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["kind"] == ItemKind.PLAN) != bool(attrs["blocks"]):
            raise serializers.ValidationError({"blocks": "Required for a plan, and only for it."})
        if attrs["kind"] in (ItemKind.PLAN, ItemKind.RUNBOOK):
            return {**attrs, "minutes": sum(block["minutes"] for block in attrs["blocks"]) or None}
        if not limits.MIN_BLOCK_MINUTES <= (attrs["minutes"] or 0) <= limits.MAX_BLOCK_MINUTES:
            raise serializers.ValidationError(
                {"minutes": f"Must be {limits.MIN_BLOCK_MINUTES} to {limits.MAX_BLOCK_MINUTES}."}
            )
        return attrs


class LibraryAuthorSerializer(CamelCaseModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "displayName"]


class ItemRatingSerializer(serializers.Serializer[LibraryItem]):
    itemId = serializers.UUIDField(source="id")
    sum = serializers.IntegerField(source="rating_sum")
    count = serializers.IntegerField(source="rating_count")
    ownStars = serializers.IntegerField(source="own_stars", allow_null=True)


class SharedListingSerializer(CamelCaseModelSerializer[LibraryItem]):
    """`author` is null for a built-in item."""

    author = LibraryAuthorSerializer(allow_null=True)
    rating = ItemRatingSerializer(source="*")

    class Meta:
        model = LibraryItem
        fields = ["id", "author", "createdAt", "rating", *SUMMARY_FIELDS]


class SharedItemSerializer(SharedListingSerializer):
    blocks = PlanBlockSerializer(many=True)

    class Meta:
        model = LibraryItem
        fields = SharedListingSerializer.Meta.fields + DETAIL_FIELDS


class LibraryPageSerializer(serializers.Serializer[Any]):
    items = SharedListingSerializer(many=True)
    nextOffset = serializers.IntegerField(source="next_offset", allow_null=True)


class LibraryOverviewSerializer(serializers.Serializer[Any]):
    builtInRatings = ItemRatingSerializer(source="built_in_items", many=True)
    ownItems = SharedListingSerializer(source="own_items", many=True)
    hiddenAuthors = LibraryAuthorSerializer(source="hidden_authors", many=True)


class SearchQuerySerializer(serializers.Serializer[Any]):
    kinds = serializers.ListField(
        child=serializers.ChoiceField(ItemKind.choices), min_length=1, max_length=len(ItemKind)
    )
    sort = serializers.ChoiceField(ItemSort.choices)
    query = serializers.CharField(
        required=False, allow_blank=True, max_length=limits.MAX_TITLE_LENGTH
    )
    tag = serializers.CharField(required=False, max_length=limits.MAX_TAG_LENGTH)
    noSupplies = serializers.BooleanField(source="no_supplies", required=False)
    offset = serializers.IntegerField(required=False, min_value=0, max_value=MAX_OFFSET)


class RatingInputSerializer(serializers.Serializer[Any]):
    stars = serializers.IntegerField(min_value=MIN_STARS, max_value=MAX_STARS)


class ItemReportInputSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(ReportReason.choices)
