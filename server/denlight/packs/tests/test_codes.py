from denlight.packs.codes import generate_code


def test_generated_codes_have_no_vowels():
    characters = set("".join(generate_code() for _ in range(200)))

    assert characters.isdisjoint("AEIOU")
