"""The stand-in coach's text. Each *_WALKS table maps a theme to its main-set cue.

A table needs seven more themes than a week takes from it, since a request can exclude seven.
"""

STEADY_WALKS = {
    "Rolling start": "Roll from heel to toe and let each step lead into the next.",
    "Find your rhythm": "Listen to your footsteps and keep the beat even.",
    "Walk tall": "Lift your chest, drop your shoulders and look well ahead.",
    "Steady as you go": "Settle on a pace where you could still chat, and stay there.",
    "Breathe and stride": "Match your breath to your steps and keep both smooth.",
    "Around the block": "Walk with purpose, as if a friend is waiting around the corner.",
    "Smooth and even": "Land softly and keep every stride the same length.",
    "Eyes on the horizon": "Keep your chin level and let the view draw you forward.",
    "A new corner": "Hold your pace and take a turn you usually walk past.",
    "Cruise control": "You've found your speed. Relax into it and let it carry you.",
    "Swing into it": "Let your arms swing freely and your legs will follow.",
    "Quiet feet": "Keep the pace up while making each step as quiet as you can.",
    "Out and back": "Head out with purpose, and keep the same pace coming home.",
    "Clear your head": "Keep a steady beat and let your thoughts drift by.",
    "Landmark to landmark": "Pick something up ahead, walk to it, then pick the next.",
    "In the groove": "Stay loose, stay steady and enjoy how well you're moving.",
}

BRISK_WALKS = {
    "Brisk blocks": "Pick it up. Short, quick steps all the way to each corner.",
    "Quick feet": "Think light and fast. Shorten your stride and lift the tempo.",
    "Power arms": "Bend your elbows and drive them back. Your feet will keep up.",
    "Catch the bus": "Walk as if your bus is pulling in, quick but in control.",
    "Up tempo": "Raise the beat until you can only talk in short sentences.",
    "Strong push": "Push off firmly through your toes and feel yourself surge ahead.",
    "Top gear": "This is your quickest walk. Stay tall and keep it smooth.",
    "Spring in your step": "Keep your steps lively and your shoulders loose.",
    "Full stride ahead": "Eyes up, arms moving. Hold this strong pace.",
    "Places to be": "Move like you have somewhere great to be.",
}

EASY_WALKS = {
    "Easy does it": "No hurry today. Stroll and let your legs feel light.",
    "Gentle reset": "Keep it slow and let your shoulders soften as you go.",
    "Look around": "Wander gently and notice something you've never seen before.",
    "Soft steps": "Place each foot gently and enjoy the slower beat.",
    "Room to breathe": "Breathe in slowly, breathe out fully and keep strolling.",
    "The slow lane": "Let the world pass you by. Easy is exactly right today.",
    "Listening walk": "Amble along and pick out the sounds around you.",
    "Loose and light": "Unclench your hands, relax your jaw and just amble.",
    "Just a wander": "Go wherever looks pleasant, at whatever feels easy.",
    "Take your time": "There's nothing to chase today. Enjoy the stroll.",
    "Small pleasures": "Keep it gentle and look for something that makes you smile.",
}

LONG_WALKS = {
    "The long way home": "Settle in for your longest walk, and take the route you like best.",
    "The scenic route": "Keep an even pace and give yourself time to take in the view.",
    "A little further": "Stay patient and steady. You're going a little further today.",
    "The big loop": "Find a pace you can keep all the way around.",
    "Go the distance": "Start calm and stay smooth, so you can finish feeling strong.",
    "Beyond the usual": "Hold your rhythm and see what lies past your usual turn.",
    "The grand tour": "Link your favorite spots together and keep rolling between them.",
    "Long and steady": "Relax your shoulders and let the rhythm do the work.",
    "Room to roam": "You have time to explore today. Keep your stride even.",
}

WARMUP_CUES = (
    "Start gently and let your legs wake up.",
    "Ease in. Roll your shoulders and take a deep breath.",
    "Good to have you here. Begin with slow, relaxed steps.",
    "Getting out was the hard part. Now just stroll.",
    "Shake out your hands and set off at an easy pace.",
    "Take it slowly at first and feel the ground under your feet.",
    "Let's begin. Stand tall and keep your steps soft.",
    "No rush yet. Give your body time to warm up.",
    "Leave the to-do list behind and ease into your walk.",
    "Begin with small steps and let them lengthen on their own.",
    "Breathe out, loosen up and start walking.",
    "Set off gently and let your arms hang loose.",
)

COOLDOWN_CUES = (
    "Nicely done. Slow down and let your breathing settle.",
    "Ease off now and enjoy the last stretch.",
    "That's the main part done. Stroll it out.",
    "Let your steps get shorter and softer. Good work.",
    "Wind down gently and notice how you feel.",
    "Well walked. Take a slow breath and drift to the finish.",
    "Bring the pace down and let your shoulders drop.",
    "You showed up today. Finish with an easy stroll.",
    "Almost there. Keep it light and unhurried.",
    "Slow right down and take a last look around.",
    "Lovely work. Let your legs coast from here.",
    "Time to cool down. Relax your arms and breathe deeply.",
)
