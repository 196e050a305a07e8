"""Stock Django REST framework views that the sync benchmark compares the sync API with."""

from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from rest_framework import generics, serializers
from rest_framework.renderers import JSONRenderer

from checkout.models import PointCheck
from checkout.services.point_checks import copy_check_to_point
from projects.selectors import list_member_projects
from sync.registry import SYNCED_TABLES


class RowListView(generics.ListAPIView):
    """Lists a synced table through a ModelSerializer, with the columns that a pull sends."""

    renderer_classes = (JSONRenderer,)

    def get_queryset(self) -> QuerySet[Any]:
        model = SYNCED_TABLES[self.kwargs["table_name"]].model
        return model.objects.filter(project__in=list_member_projects(user=self.request.user))

    def get_serializer_class(self) -> type[serializers.ModelSerializer]:
        table = SYNCED_TABLES[self.kwargs["table_name"]]

        class RowSerializer(serializers.ModelSerializer):
            class Meta:
                model = table.model
                fields = table.column_names

        return RowSerializer


class PointCheckSerializer(serializers.ModelSerializer):
    class Meta:
        model = PointCheck
        fields = ["id", "point", "check_status", "observed_value", "checked_at"]


class PointCheckCreateView(generics.CreateAPIView):
    """Stores one verdict and its point's status. It checks no role or conflict and notifies nobody."""

    renderer_classes = (JSONRenderer,)
    serializer_class = PointCheckSerializer

    @transaction.atomic
    def perform_create(self, serializer: PointCheckSerializer) -> None:
        point = serializer.validated_data["point"]
        check = serializer.save(project_id=point.project_id, checked_by=self.request.user)
        copy_check_to_point(check, point)
        point.save()
