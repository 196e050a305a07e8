from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from assistant.serializers import AnswerSerializer, QuestionSerializer
from assistant.services import ask_question
from common.rate_limits import consume_rate_limit
from common.serializers import ErrorSerializer


class AssistantView(APIView):
    @extend_schema(
        operation_id="askQuestion",
        request=QuestionSerializer,
        responses={200: AnswerSerializer, **dict.fromkeys([400, 401, 403, 429], ErrorSerializer)},
    )
    def post(self, request: Request) -> Response:
        serializer = QuestionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = get_request_user(request)
        consume_rate_limit("question", key=user.id)
        message = ask_question(user=user, **serializer.validated_data)
        return Response(AnswerSerializer(message).data)
