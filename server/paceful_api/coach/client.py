"""A CoachModel for any provider of the OpenAI-compatible chat completions protocol."""

import httpx
import openai
from openai.types.chat import CompletionCreateParams
from openai.types.shared_params import ResponseFormatJSONSchema
from pydantic import BaseModel, Field, ValidationError
from pydantic_core import ErrorDetails

from paceful_api.coach.model import (
    CoachBrief,
    CoachFailedError,
    CoachTimeoutError,
    InvalidWordingError,
)
from paceful_api.coach.prompt import build_messages
from paceful_api.coach.wording import WeekWording
from paceful_api.settings import CoachSettings

RESPONSE_FORMAT: ResponseFormatJSONSchema = {
    "type": "json_schema",
    "json_schema": {
        "name": "week_wording",
        "strict": True,
        "schema": WeekWording.model_json_schema(),
    },
}
# httpx's cost per request grows with the idle connection count, which the SDK allows to reach 100.
CONNECTION_LIMITS = httpx.Limits(max_connections=1000, max_keepalive_connections=10)
# The SDK would fill these headers from OPENAI_ORG_ID and OPENAI_PROJECT_ID, for any provider.
REQUEST_OPTIONS: openai.RequestOptions = {
    "headers": {"OpenAI-Organization": openai.omit, "OpenAI-Project": openai.omit}
}


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    """The fields that the client reads. The SDK does not validate a provider's reply."""

    choices: list[CompletionChoice] = Field(min_length=1)


class ChatCompletionsCoach:
    def __init__(self, settings: CoachSettings) -> None:
        self._settings = settings
        self._client = openai.AsyncOpenAI(
            base_url=str(settings.coach_base_url),
            api_key=settings.coach_api_key.get_secret_value(),
            max_retries=0,
            http_client=openai.DefaultAsyncHttpxClient(limits=CONNECTION_LIMITS),
        )

    async def write_wording(self, brief: CoachBrief) -> WeekWording:
        choice = await self._request_choice(brief)
        if choice.message.refusal or choice.finish_reason == "content_filter":
            raise CoachFailedError("The coach model refused the request.")
        if choice.finish_reason == "length":
            raise CoachFailedError("The coach model's output was truncated at the token limit.")
        try:
            return WeekWording.model_validate_json(choice.message.content or "")
        except ValidationError as error:
            problems = dict.fromkeys(map(describe_output_error, error.errors()))
            raise InvalidWordingError(list(problems)) from None

    async def aclose(self) -> None:
        await self._client.close()

    async def _request_choice(self, brief: CoachBrief) -> CompletionChoice:
        """Error messages omit the provider's text, which can quote the API key."""
        body: CompletionCreateParams = {
            "model": self._settings.coach_model,
            "messages": build_messages(brief),
            "response_format": RESPONSE_FORMAT,
            "max_completion_tokens": self._settings.coach_max_output_tokens,
        }
        try:
            # chat.completions.create() sends the same request, but first walks the parameters'
            # type annotations, which blocks the event loop for milliseconds per request.
            response = await self._client.post(
                "/chat/completions", cast_to=httpx.Response, body=body, options=REQUEST_OPTIONS
            )
            return Completion.model_validate_json(response.content).choices[0]
        except openai.APITimeoutError:
            raise CoachTimeoutError from None
        except openai.APIConnectionError:
            raise CoachFailedError("The connection to the model provider failed.") from None
        except openai.APIStatusError as error:
            message = f"The model provider returned HTTP {error.status_code}."
            raise CoachFailedError(message) from None
        except ValidationError:
            raise CoachFailedError("The model provider's reply is not a chat completion.") from None


def describe_output_error(detail: ErrorDetails) -> str:
    # The last part of an unknown field's location is text that the model wrote.
    location = detail["loc"][:-1] if detail["type"] == "extra_forbidden" else detail["loc"]
    return f"{'.'.join(map(str, location)) or 'reply'}: {detail['msg']}"
