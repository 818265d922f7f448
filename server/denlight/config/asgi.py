from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

http_application = get_asgi_application()

# The consumer imports models, which requires the app registry that the call above loads.
from denlight.chat.consumers import ChatConsumer  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": ChatConsumer.as_asgi()})
