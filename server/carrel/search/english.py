"""English word lists for reading questions."""

STOP_WORDS = frozenset(
    """
    a about above after again against ago all also am an and any anything are as at be because
    been before being below between both but by can cant could did didnt do does doesnt doing done
    dont down during each else ever few for from further had has have having he her here hers
    herself him himself his how i if in into is isnt it its itself just many may me might more most
    much must my myself no nor not now of off on once only or other our ours ourselves out over own
    please same shall she should so some something such than that the their theirs them themselves
    then there these they this those through to too under until up us very was wasnt we were what
    when where whether which while who whom whose why will with wont would you your yours yourself
    """.split()  # noqa: SIM905
)

# Words that usually frame a request, and seldom say what it is about.
FRAMING_WORDS = frozenset(
    """
    ask chat conversation currently describe different discuss earlier explain give kind know last
    mention previous provide recall recently recommend remember remind say sort suggest summarise
    summarize summary talk tell think try want wonder
    """.split()  # noqa: SIM905
)

# The forms that a stemmer cannot relate. A question says "did I buy" where a note says "bought".
IRREGULAR_FORMS = [
    group.split("/")
    for group in """
    become/became begin/began/begun bite/bitten blow/blew/blown break/broke/broken bring/brought
    build/built burn/burnt buy/bought catch/caught choose/chose/chosen come/came deal/dealt dig/dug
    draw/drew/drawn dream/dreamt drink/drank/drunk drive/drove/driven eat/ate/eaten
    fall/fell/fallen feed/fed feel/felt fight/fought find/found fly/flew/flown
    forget/forgot/forgotten freeze/froze/frozen get/got/gotten give/gave/given go/went/gone/goes
    grow/grew/grown hang/hung hear/heard hide/hid/hidden hold/held keep/kept know/knew/known
    lead/led learn/learnt leave/left lend/lent lose/lost make/made mean/meant meet/met pay/paid
    ride/rode/ridden ring/rang rise/risen run/ran say/said see/saw/seen seek/sought sell/sold
    send/sent shake/shook shoot/shot show/shown sing/sang/sung sink/sank/sunk sit/sat sleep/slept
    speak/spoke/spoken spend/spent stand/stood steal/stole/stolen stick/stuck strike/struck
    swim/swam take/took/taken teach/taught tear/tore/torn tell/told think/thought
    throw/threw/thrown understand/understood wake/woke/woken wear/wore/worn win/won
    withdraw/withdrew/withdrawn write/wrote/written
    child/children criterion/criteria foot/feet index/indices knife/knives leaf/leaves man/men
    mouse/mice person/people shelf/shelves tooth/teeth wife/wives woman/women
    """.split()  # noqa: SIM905
]

FIRST_PERSON_WORDS = ("i", "my")
# "May" is left out, as it is usually a verb.
TIME_WORDS = """
    ago last recently today tomorrow tonight yesterday week weekend month year
    monday tuesday wednesday thursday friday saturday sunday
    january february march april june july august september october november december
""".split()  # noqa: SIM905
