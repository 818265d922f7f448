"""The page's text in each language that a household can have."""

from dataclasses import dataclass
from datetime import date, time

from denlight.packs.models import Language


@dataclass(frozen=True)
class Wording:
    heading: str
    introduction: str
    subscribe: str
    empty_title: str
    empty_message: str
    all_day: str
    canceled: str
    plan: str
    packing_list: str
    privacy_note: str
    disclaimer: str
    month_names: str
    # From Monday.
    weekday_names: str
    month_format: str
    day_format: str
    meridiems: tuple[str, str]

    def format_month(self, day: date) -> str:
        return self.month_format.format(month=self._get_month(day), year=day.year).capitalize()

    def format_weekday(self, day: date) -> str:
        return self.weekday_names.split()[day.weekday()]

    def format_day(self, day: date) -> str:
        weekday, month = self.format_weekday(day), self._get_month(day)[:3]
        return self.day_format.format(weekday=weekday, month=month, day=day.day)

    def format_time(self, clock_time: time) -> str:
        hour, meridiem = clock_time.hour % 12 or 12, self.meridiems[clock_time.hour // 12]
        return f"{hour}:{clock_time.minute:02}\N{NO-BREAK SPACE}{meridiem}"

    def _get_month(self, day: date) -> str:
        return self.month_names.split()[day.month - 1]


WORDINGS: dict[str, Wording] = {
    Language.ENGLISH: Wording(
        heading="Coming up for your family",
        introduction="To say you're coming or offer to help, tell one of your leaders.",
        subscribe="Add to my calendar",
        empty_title="Nothing planned yet",
        empty_message="Events show up here as your leaders add them. Check back soon.",
        all_day="All day",
        canceled="Canceled",
        plan="The plan",
        packing_list="What to pack",
        privacy_note="This page is just for your family. Please keep its link private.",
        disclaimer="Denlight is not affiliated with Scouting America.",
        month_names=(
            "January February March April May June July August September October November December"
        ),
        weekday_names="Mon Tue Wed Thu Fri Sat Sun",
        month_format="{month} {year}",
        day_format="{weekday}, {month} {day}",
        meridiems=("AM", "PM"),
    ),
    Language.SPANISH: Wording(
        heading="Próximos eventos de su familia",
        introduction="Para confirmar su asistencia u ofrecer ayuda, avise a uno de sus líderes.",
        subscribe="Agregar a mi calendario",
        empty_title="Aún no hay nada planeado",
        empty_message="Los eventos aparecerán aquí cuando sus líderes los agreguen.",
        all_day="Todo el día",
        canceled="Cancelado",
        plan="El programa",
        packing_list="Qué llevar",
        privacy_note="Esta página es solo para su familia. Por favor, no comparta el enlace.",
        disclaimer="Denlight no está afiliado a Scouting America.",
        month_names=(
            "enero febrero marzo abril mayo junio "
            "julio agosto septiembre octubre noviembre diciembre"
        ),
        weekday_names="lun mar mié jue vie sáb dom",
        month_format="{month} de {year}",
        day_format="{weekday} {day} de {month}",
        meridiems=("a.m.", "p.m."),
    ),
}
