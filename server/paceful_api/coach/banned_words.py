"""Words that a theme or cue must not contain. They enforce the prompt's rules in common cases."""

# "one" and "second" are omitted: in "one foot" and "second wind" they are not quantities.
NUMBER_AND_UNIT_WORDS = frozenset(
    """
    zero two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
    hundred hundreds thousand thousands percent
    seconds min mins minute minutes hour hours
    km mile miles meter meters metre metres kilometer kilometers kilometre kilometres mph bpm
    kcal calorie calories kg kilo kilos kilogram kilograms lb lbs pounds
    """.split()
)

MEDICAL_WORDS = frozenset(
    """
    cure cures cured curing heal heals healed healing medical medicine medication therapy
    disease diseases diabetes cancer arthritis depression anxiety inflammation
    blood cholesterol insulin metabolism metabolic immune immunity detox fat
    """.split()
)
