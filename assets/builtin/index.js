// Generated from content/builtin/ by "npm run narrate". Do not edit.
// Sources: 6855bb416b4b95649c56dd8c1e24b1039f1e4084c8e1ae433b4d723e17880b94
const fr = {
  "firstAid": {
    "id": "first-aid",
    "moduleId": null,
    "order": 1,
    "title": "Premiers secours",
    "body": "Éloignez vite la personne du pesticide, et mettez-la au grand air. Couvrez vos mains avec des gants ou des sachets, et ne respirez pas le produit. Demandez à quelqu'un d'appeler les secours, au 118. Si le produit a touché la peau, enlevez les habits salis. Lavez la peau à grande eau, avec du savon. S'il a touché les yeux, rincez-les tout de suite à l'eau propre, pendant 15 minutes. Allez ensuite au centre de santé, même si l'œil va mieux. Si la personne en a avalé, partez immédiatement au centre de santé. Partez même si elle se sent bien. Ne la faites pas vomir. Ne donnez ni lait, ni huile rouge, ni alcool. Si la personne est évanouie, couchez-la sur le côté. Ne lui donnez rien à boire ni à manger. Appelez le 118 et surveillez sa respiration. Le mal de tête, les vertiges et les sueurs sont des signes de danger. La bave, les vomissements, les tremblements et la respiration difficile aussi. Au premier signe, emmenez la personne au centre de santé. Emportez l'étiquette du produit. Appelez les secours au 118. Si un véhicule est là, partez sans attendre les secours.",
    "fields": [],
    "textLanguage": "fr",
    "isDraft": false,
    "isReviewed": false,
    "audioPath": "first-aid-fr.ogg",
    "duration": 75.45,
    "voice": {
      "language": "fr",
      "isSynthetic": true
    },
    "quizAudioPath": null,
    "quizVoice": {
      "language": "fr",
      "isSynthetic": true
    },
    "cards": [
      {
        "id": "move-away",
        "kind": "step",
        "picture": {
          "path": "first-aid-move-away.webp",
          "alt": "Une femme en gants et en bottes soutient un homme et l'éloigne d'un pulvérisateur renversé et de son nuage."
        },
        "sentences": [
          {
            "id": "s1",
            "text": "Éloignez vite la personne du pesticide, et mettez-la au grand air.",
            "cue": [
              1.68,
              5.32
            ],
            "isSafety": true
          },
          {
            "id": "s2",
            "text": "Couvrez vos mains avec des gants ou des sachets, et ne respirez pas le produit.",
            "cue": [
              5.92,
              9.85
            ],
            "isSafety": true
          },
          {
            "id": "s3",
            "text": "Demandez à quelqu'un d'appeler les secours, au 118.",
            "cue": [
              10.45,
              13.61
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "skin",
        "kind": "step",
        "picture": {
          "path": "first-aid-wash-skin.webp",
          "alt": "Un homme torse nu se savonne le bras sous l'eau versée par une main gantée, sa chemise tachée jetée à terre."
        },
        "sentences": [
          {
            "id": "s4",
            "text": "Si le produit a touché la peau, enlevez les habits salis.",
            "cue": [
              14.21,
              17.35
            ],
            "isSafety": true
          },
          {
            "id": "s5",
            "text": "Lavez la peau à grande eau, avec du savon.",
            "cue": [
              17.95,
              20.44
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "eyes",
        "kind": "step",
        "picture": {
          "path": "first-aid-rinse-eye.webp",
          "alt": "Une tête penchée de côté reçoit un filet d'eau sur l'œil du bas, du nez vers l'oreille, près d'un cadran marqué 15 minutes."
        },
        "sentences": [
          {
            "id": "s6",
            "text": "S'il a touché les yeux, rincez-les tout de suite à l'eau propre, pendant 15 minutes.",
            "cue": [
              21.04,
              25.82
            ],
            "isSafety": true
          },
          {
            "id": "s7",
            "text": "Allez ensuite au centre de santé, même si l'œil va mieux.",
            "cue": [
              26.42,
              29.8
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "swallowed",
        "kind": "step",
        "picture": {
          "path": "first-aid-swallowed.webp",
          "alt": "Un doigt dans la bouche, un verre de lait, une bouteille d'huile rouge et une bouteille d'alcool sont chacun barrés d'une croix."
        },
        "sentences": [
          {
            "id": "s8",
            "text": "Si la personne en a avalé, partez immédiatement au centre de santé.",
            "cue": [
              30.4,
              34.61
            ],
            "isSafety": true
          },
          {
            "id": "s19",
            "text": "Partez même si elle se sent bien.",
            "cue": [
              35.21,
              36.88
            ],
            "isSafety": true
          },
          {
            "id": "s9",
            "text": "Ne la faites pas vomir.",
            "cue": [
              37.48,
              38.7
            ],
            "isSafety": true
          },
          {
            "id": "s10",
            "text": "Ne donnez ni lait, ni huile rouge, ni alcool.",
            "cue": [
              39.3,
              42.26
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "unconscious",
        "kind": "step",
        "picture": {
          "path": "first-aid-on-the-side.webp",
          "alt": "Un homme aux yeux fermés est couché sur le côté, un genou plié, la main sous la joue et la bouche vers le sol."
        },
        "sentences": [
          {
            "id": "s11",
            "text": "Si la personne est évanouie, couchez-la sur le côté.",
            "cue": [
              42.86,
              45.96
            ],
            "isSafety": true
          },
          {
            "id": "s12",
            "text": "Ne lui donnez rien à boire ni à manger.",
            "cue": [
              46.56,
              48.71
            ],
            "isSafety": true
          },
          {
            "id": "s13",
            "text": "Appelez le 118 et surveillez sa respiration.",
            "cue": [
              49.31,
              52.4
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "health-centre",
        "kind": "step",
        "picture": {
          "path": "first-aid-health-centre.webp",
          "alt": "Un homme en sueur, soutenu par une femme gantée qui tient l'étiquette, arrive au centre de santé, près d'un téléphone affichant 118."
        },
        "sentences": [
          {
            "id": "s14",
            "text": "Le mal de tête, les vertiges et les sueurs sont des signes de danger.",
            "cue": [
              53,
              56.82
            ],
            "isSafety": true
          },
          {
            "id": "s20",
            "text": "La bave, les vomissements, les tremblements et la respiration difficile aussi.",
            "cue": [
              57.42,
              62.34
            ],
            "isSafety": true
          },
          {
            "id": "s15",
            "text": "Au premier signe, emmenez la personne au centre de santé.",
            "cue": [
              62.94,
              66.33
            ],
            "isSafety": true
          },
          {
            "id": "s16",
            "text": "Emportez l'étiquette du produit.",
            "cue": [
              66.93,
              68.76
            ],
            "isSafety": true
          },
          {
            "id": "s17",
            "text": "Appelez les secours au 118.",
            "cue": [
              69.36,
              71.11
            ],
            "isSafety": true
          },
          {
            "id": "s18",
            "text": "Si un véhicule est là, partez sans attendre les secours.",
            "cue": [
              71.71,
              74.85
            ],
            "isSafety": true
          }
        ]
      }
    ],
    "quiz": []
  },
  "prompts": {
    "audioPath": "prompts-fr.ogg",
    "voice": {
      "language": "fr",
      "isSynthetic": true
    },
    "lines": {
      "language": {
        "id": "language",
        "text": "Bienvenue dans Nuku. Touchez votre langue. En haut, le français. Au milieu, l'éwé. En bas, le kabyè.",
        "cue": [
          0.2,
          9.01
        ]
      },
      "packs": {
        "id": "packs",
        "text": "Voici les cours. D'abord le riz, puis le cacao, puis les légumes. Touchez la flèche qui descend pour garder un cours dans le téléphone. Ensuite, il marche sans réseau. Pour finir, touchez le grand bouton vert clair, en bas.",
        "cue": [
          9.61,
          25.74
        ]
      },
      "home": {
        "id": "home",
        "text": "Vous êtes à l'accueil. Touchez le grand bouton vert clair pour apprendre. Le bouton rouge montre les premiers secours.",
        "cue": [
          26.34,
          33.4
        ]
      },
      "learn": {
        "id": "learn",
        "text": "Voici vos cours. Touchez le grand bouton vert clair pour continuer, ou touchez une image pour choisir une leçon.",
        "cue": [
          34,
          40.95
        ]
      },
      "quizPassed": {
        "id": "quizPassed",
        "text": "Bravo, vous avez réussi ! Touchez le bouton vert clair, en bas, pour continuer. Touchez une image pour revoir une erreur.",
        "cue": [
          41.55,
          50.1
        ]
      },
      "quizFailed": {
        "id": "quizFailed",
        "text": "Ce n'est pas encore réussi. Touchez une image pour revoir une erreur. Puis touchez le bouton vert clair, en bas, pour recommencer.",
        "cue": [
          50.7,
          59.25
        ]
      },
      "reviewDone": {
        "id": "reviewDone",
        "text": "La révision est finie. Touchez une image pour revoir une erreur, ou le bouton vert clair, en bas, pour continuer.",
        "cue": [
          59.85,
          67.2
        ]
      },
      "library": {
        "id": "library",
        "text": "Voici des vidéos et des documents. Touchez la flèche qui descend pour en garder un dans le téléphone. Puis touchez le bouton vert clair pour l'ouvrir.",
        "cue": [
          67.8,
          76.4
        ]
      }
    }
  }
};
const ee = { ...fr, "firstAid": { ...fr["firstAid"], "title": "Kpekpeɖeŋu gbãtɔ", "frenchTitle": "Premiers secours", "isTitleDraft": true, "cards": [{ ...fr["firstAid"]["cards"][0], "sentences": [{ ...fr["firstAid"]["cards"][0]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][0]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][0]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][1], "sentences": [{ ...fr["firstAid"]["cards"][1]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][1]["sentences"][1], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][2], "sentences": [{ ...fr["firstAid"]["cards"][2]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][2]["sentences"][1], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][3], "sentences": [{ ...fr["firstAid"]["cards"][3]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][2], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][3], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][4], "sentences": [{ ...fr["firstAid"]["cards"][4]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][4]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][4]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][5], "sentences": [{ ...fr["firstAid"]["cards"][5]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][2], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][3], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][4], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][5], "isFallback": true }] }] }, "prompts": { ...fr["prompts"], "lines": { ...fr["prompts"]["lines"], "language": { ...fr["prompts"]["lines"]["language"], "text": "Woezɔ̃ ɖe Nuku me. Ka asi wò gbegbɔgblɔ ŋu. Fransegbe le etame. Eʋegbe le titina. Kabyègbe le ete.", "french": "Bienvenue dans Nuku. Touchez votre langue. En haut, le français. Au milieu, l'éwé. En bas, le kabyè.", "isDraft": true }, "packs": { ...fr["prompts"]["lines"]["packs"], "text": "Nusɔsrɔ̃awoe nye esi. Mɔlu le gbã, emegbe koko, emegbe amagbewo. Ka asi aŋutrɔ si trɔ ta ɖe anyi la ŋu be nàdzra nusɔsrɔ̃ aɖe ɖo ɖe kaƒomɔa me. Emegbe la, awɔ dɔ ne réseau meli o gɔ̃ hã. Ne èwu enu la, ka asi bouton gã gbemu kɔkɔe si le ete la ŋu.", "french": "Voici les cours. D'abord le riz, puis le cacao, puis les légumes. Touchez la flèche qui descend pour garder un cours dans le téléphone. Ensuite, il marche sans réseau. Pour finir, touchez le grand bouton vert clair, en bas.", "isDraft": true }, "home": { ...fr["prompts"]["lines"]["home"], "text": "Èle aƒeme. Ka asi bouton gã si le gbemu kɔkɔe la ŋu be nàsrɔ̃ nu. Bouton dzĩa fiaa kpekpeɖeŋu gbãtɔ.", "french": "Vous êtes à l'accueil. Touchez le grand bouton vert clair pour apprendre. Le bouton rouge montre les premiers secours.", "isDraft": true }, "learn": { ...fr["prompts"]["lines"]["learn"], "text": "Wò nusɔsrɔ̃woe nye esi. Ka asi bouton gã si le gbemu kɔkɔe la ŋu be nàyi edzi, alo ka asi nɔnɔmetata aɖe ŋu be nàtia nufiafia aɖe.", "french": "Voici vos cours. Touchez le grand bouton vert clair pour continuer, ou touchez une image pour choisir une leçon.", "isDraft": true }, "quizPassed": { ...fr["prompts"]["lines"]["quizPassed"], "text": "Èwɔe nyuie, èdze edzi! Ka asi bouton gbemu kɔkɔe si le ete la ŋu be nàyi edzi. Ka asi nɔnɔmetata aɖe ŋu be nàgakpɔ vodada aɖe.", "french": "Bravo, vous avez réussi ! Touchez le bouton vert clair, en bas, pour continuer. Touchez une image pour revoir une erreur.", "isDraft": true }, "quizFailed": { ...fr["prompts"]["lines"]["quizFailed"], "text": "Mèdze edzi haɖe o. Ka asi nɔnɔmetata aɖe ŋu be nàgakpɔ vodada aɖe. Emegbe ka asi bouton gbemu kɔkɔe si le ete la ŋu be nàgadze egɔme.", "french": "Ce n'est pas encore réussi. Touchez une image pour revoir une erreur. Puis touchez le bouton vert clair, en bas, pour recommencer.", "isDraft": true }, "reviewDone": { ...fr["prompts"]["lines"]["reviewDone"], "text": "Emetoto la wu enu. Ka asi nɔnɔmetata aɖe ŋu be nàgakpɔ vodada aɖe, alo ka asi bouton gbemu kɔkɔe si le ete la ŋu be nàyi edzi.", "french": "La révision est finie. Touchez une image pour revoir une erreur, ou le bouton vert clair, en bas, pour continuer.", "isDraft": true }, "library": { ...fr["prompts"]["lines"]["library"], "text": "Videowo kple agbalẽwoe nye esi. Ka asi aŋutrɔ si trɔ ta ɖe anyi la ŋu be nàdzra ɖeka ɖo ɖe kaƒomɔa me. Emegbe ka asi bouton gbemu kɔkɔe la ŋu be nàʋui.", "french": "Voici des vidéos et des documents. Touchez la flèche qui descend pour en garder un dans le téléphone. Puis touchez le bouton vert clair pour l'ouvrir.", "isDraft": true } } } };
const kbp = { ...fr, "firstAid": { ...fr["firstAid"], "title": "Kajalaɣ sɩnaʋ", "frenchTitle": "Premiers secours", "isTitleDraft": true, "cards": [{ ...fr["firstAid"]["cards"][0], "sentences": [{ ...fr["firstAid"]["cards"][0]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][0]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][0]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][1], "sentences": [{ ...fr["firstAid"]["cards"][1]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][1]["sentences"][1], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][2], "sentences": [{ ...fr["firstAid"]["cards"][2]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][2]["sentences"][1], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][3], "sentences": [{ ...fr["firstAid"]["cards"][3]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][2], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][3], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][4], "sentences": [{ ...fr["firstAid"]["cards"][4]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][4]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][4]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][5], "sentences": [{ ...fr["firstAid"]["cards"][5]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][2], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][3], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][4], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][5], "isFallback": true }] }] }, "prompts": { ...fr["prompts"], "lines": { ...fr["prompts"]["lines"], "language": { ...fr["prompts"]["lines"]["language"], "text": "Talɩ ɖeu Nuku taa. Tukina ña-kʋnʋŋ yɔɔ. Fransɩɩ wɛ ɛsɔdaa. Éwé wɛ hɛkʋ taa. Kabɩyɛ wɛ pɩ-tɛɛ.", "french": "Bienvenue dans Nuku. Touchez votre langue. En haut, le français. Au milieu, l'éwé. En bas, le kabyè.", "isDraft": true }, "packs": { ...fr["prompts"]["lines"]["packs"], "text": "Kpɛlɩkʋʋ ndɩ ndɩ yɔ. Kajalaɣ lɛ mɔʋ, pʋwayɩ kookoo, nɛ pʋwayɩ ɖozi hatʋ. Tukina ñɩmɩyɛ nɖɩ ɖitiki yɔ ɖɩ-yɔɔ, nɛ ŋsɩɩ kpɛlɩkʋʋ kaŋgalaafu taa. Pʋwayɩ lɛ, pɩlakɩ tʋmɩyɛ paa réseau ɛfɛyɩ yɔ. Se ŋtɛzɩ lɛ, tukina pɩ-tɛɛ kʋtɔŋ sɔsɔʋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ.", "french": "Voici les cours. D'abord le riz, puis le cacao, puis les légumes. Touchez la flèche qui descend pour garder un cours dans le téléphone. Ensuite, il marche sans réseau. Pour finir, touchez le grand bouton vert clair, en bas.", "isDraft": true }, "home": { ...fr["prompts"]["lines"]["home"], "text": "Ŋwɛ talɩ ɖeu takayɩhayʋʋ yɔɔ. Se ŋkpɛlɩkɩ lɛ, tukina kʋtɔŋ sɔsɔʋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ. Kʋtɔŋ kɩsɛɛmʋʋ wɩlɩɣ kajalaɣ sɩnaʋ.", "french": "Vous êtes à l'accueil. Touchez le grand bouton vert clair pour apprendre. Le bouton rouge montre les premiers secours.", "isDraft": true }, "learn": { ...fr["prompts"]["lines"]["learn"], "text": "Ñɛ-kpɛlɩkʋʋ ndɩ ndɩ yɔ. Se ŋwolo ɛsɩndaa lɛ, tukina kʋtɔŋ sɔsɔʋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ. Yaa tukina kɩlɛmʋʋ yɔɔ nɛ ŋlɩzɩ leçon.", "french": "Voici vos cours. Touchez le grand bouton vert clair pour continuer, ou touchez une image pour choisir une leçon.", "isDraft": true }, "quizPassed": { ...fr["prompts"]["lines"]["quizPassed"], "text": "Ŋlabɩ camɩyɛ, ŋwaba ! Se ŋwolo ɛsɩndaa lɛ, tukina pɩ-tɛɛ kʋtɔŋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ. Se ŋtasɩ yiɣduu cɔnaʋ lɛ, tukina kɩlɛmʋʋ yɔɔ.", "french": "Bravo, vous avez réussi ! Touchez le bouton vert clair, en bas, pour continuer. Touchez une image pour revoir une erreur.", "isDraft": true }, "quizFailed": { ...fr["prompts"]["lines"]["quizFailed"], "text": "Ŋtawabɩta. Se ŋtasɩ yiɣduu cɔnaʋ lɛ, tukina kɩlɛmʋʋ yɔɔ. Pʋwayɩ lɛ, tukina pɩ-tɛɛ kʋtɔŋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ nɛ ŋtasɩ paɣzʋʋ.", "french": "Ce n'est pas encore réussi. Touchez une image pour revoir une erreur. Puis touchez le bouton vert clair, en bas, pour recommencer.", "isDraft": true }, "reviewDone": { ...fr["prompts"]["lines"]["reviewDone"], "text": "Tɔm yɔɔ tɔzʋʋ tɛma. Se ŋtasɩ yiɣduu cɔnaʋ lɛ, tukina kɩlɛmʋʋ yɔɔ. Se ŋwolo ɛsɩndaa lɛ, tukina pɩ-tɛɛ kʋtɔŋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ.", "french": "La révision est finie. Touchez une image pour revoir une erreur, ou le bouton vert clair, en bas, pour continuer.", "isDraft": true }, "library": { ...fr["prompts"]["lines"]["library"], "text": "Video waa nɛ takayɩsɩ yɔ. Tukina ñɩmɩyɛ nɖɩ ɖitiki yɔ ɖɩ-yɔɔ, nɛ ŋsɩɩ kʋɖʋm kaŋgalaafu taa. Pʋwayɩ lɛ, tukina kʋtɔŋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ nɛ ŋkuli-pʋ.", "french": "Voici des vidéos et des documents. Touchez la flèche qui descend pour en garder un dans le téléphone. Puis touchez le bouton vert clair pour l'ouvrir.", "isDraft": true } } } };
export const BUILTIN = { fr, ee, kbp };
export const BUILTIN_FILES = {
  'first-aid-fr.ogg': process.env.EXPO_OS === 'ios' ? require('./first-aid-fr.m4a') : require('./first-aid-fr.ogg'),
  'first-aid-health-centre.webp': require('./first-aid-health-centre.webp'),
  'first-aid-move-away.webp': require('./first-aid-move-away.webp'),
  'first-aid-on-the-side.webp': require('./first-aid-on-the-side.webp'),
  'first-aid-rinse-eye.webp': require('./first-aid-rinse-eye.webp'),
  'first-aid-swallowed.webp': require('./first-aid-swallowed.webp'),
  'first-aid-wash-skin.webp': require('./first-aid-wash-skin.webp'),
  'prompts-fr.ogg': process.env.EXPO_OS === 'ios' ? require('./prompts-fr.m4a') : require('./prompts-fr.ogg'),
};
