import gc

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.wsgi import get_wsgi_application

# At the default threshold, the rows of one large request trigger collections of the whole heap.
gc.set_threshold(50_000)

wsgi_application = get_wsgi_application()

# These modules import models, which requires the app registry that the call above loads.
from denlight.chat.consumers import ChatConsumer  # noqa: E402
from denlight.config.admission import AdmissionMiddleware  # noqa: E402

# Every view is synchronous, and Django's ASGI handler would start one thread for each request.
# With an unbounded send queue, a client that reads its response slowly holds no thread.
thread_pool = WSGIMiddleware(
    wsgi_application,  # type: ignore[arg-type]
    send_queue_size=0,
    workers=settings.HTTP_THREAD_COUNT,
)

application = ProtocolTypeRouter(
    {"http": AdmissionMiddleware(thread_pool), "websocket": ChatConsumer.as_asgi()}
)
