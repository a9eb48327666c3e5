// Generated from content/builtin/ by "npm run narrate". Do not edit.
// Sources: 44ab912d8652002c44ac89381b01e2a223534b1425088be1fa72a605b4bf129d
const fr = {
  "firstAid": {
    "id": "first-aid",
    "moduleId": null,
    "order": 1,
    "title": "Premiers secours",
    "body": "Éloignez vite la personne du pesticide, au grand air. Protégez vos mains, et ne respirez pas le produit. Faites appeler le 118. Produit sur la peau : enlevez les habits touchés. Lavez la peau à grande eau, avec du savon. Produit dans les yeux : rincez 15 minutes à l'eau propre. Puis allez au centre de santé. Produit avalé : partez immédiatement au centre de santé. Ne faites pas vomir. Ne donnez ni lait, ni huile rouge, ni alcool. Personne évanouie : couchez-la sur le côté. Ne donnez rien par la bouche. Appelez le 118 et surveillez sa respiration. Mal de tête, vertiges, sueurs, bave, vomissements, tremblements, respiration difficile : danger. Au premier signe, emmenez la personne au centre de santé. Emportez l'étiquette du produit. Appelez les secours au 118. Si un véhicule est là, partez sans les attendre.",
    "fields": [],
    "textLanguage": "fr",
    "isDraft": false,
    "audioPath": "first-aid-fr.ogg",
    "duration": 62.34,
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
        "picture": null,
        "sentences": [
          {
            "id": "s1",
            "text": "Éloignez vite la personne du pesticide, au grand air.",
            "cue": [
              1.68,
              4.77
            ],
            "isSafety": true
          },
          {
            "id": "s2",
            "text": "Protégez vos mains, et ne respirez pas le produit.",
            "cue": [
              5.37,
              8.2
            ],
            "isSafety": true
          },
          {
            "id": "s3",
            "text": "Faites appeler le 118.",
            "cue": [
              8.8,
              10.48
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "skin",
        "kind": "step",
        "picture": null,
        "sentences": [
          {
            "id": "s4",
            "text": "Produit sur la peau : enlevez les habits touchés.",
            "cue": [
              11.08,
              13.91
            ],
            "isSafety": true
          },
          {
            "id": "s5",
            "text": "Lavez la peau à grande eau, avec du savon.",
            "cue": [
              14.51,
              17
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "eyes",
        "kind": "step",
        "picture": null,
        "sentences": [
          {
            "id": "s6",
            "text": "Produit dans les yeux : rincez 15 minutes à l'eau propre.",
            "cue": [
              17.6,
              20.58
            ],
            "isSafety": true
          },
          {
            "id": "s7",
            "text": "Puis allez au centre de santé.",
            "cue": [
              21.18,
              22.71
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "swallowed",
        "kind": "step",
        "picture": null,
        "sentences": [
          {
            "id": "s8",
            "text": "Produit avalé : partez immédiatement au centre de santé.",
            "cue": [
              23.31,
              26.64
            ],
            "isSafety": true
          },
          {
            "id": "s9",
            "text": "Ne faites pas vomir.",
            "cue": [
              27.24,
              28.34
            ],
            "isSafety": true
          },
          {
            "id": "s10",
            "text": "Ne donnez ni lait, ni huile rouge, ni alcool.",
            "cue": [
              28.94,
              31.89
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "unconscious",
        "kind": "step",
        "picture": null,
        "sentences": [
          {
            "id": "s11",
            "text": "Personne évanouie : couchez-la sur le côté.",
            "cue": [
              32.49,
              35.14
            ],
            "isSafety": true
          },
          {
            "id": "s12",
            "text": "Ne donnez rien par la bouche.",
            "cue": [
              35.74,
              37.37
            ],
            "isSafety": true
          },
          {
            "id": "s13",
            "text": "Appelez le 118 et surveillez sa respiration.",
            "cue": [
              37.97,
              41.06
            ],
            "isSafety": true
          }
        ]
      },
      {
        "id": "health-centre",
        "kind": "step",
        "picture": null,
        "sentences": [
          {
            "id": "s14",
            "text": "Mal de tête, vertiges, sueurs, bave, vomissements, tremblements, respiration difficile : danger.",
            "cue": [
              41.66,
              49.71
            ],
            "isSafety": true
          },
          {
            "id": "s15",
            "text": "Au premier signe, emmenez la personne au centre de santé.",
            "cue": [
              50.31,
              53.7
            ],
            "isSafety": true
          },
          {
            "id": "s16",
            "text": "Emportez l'étiquette du produit.",
            "cue": [
              54.3,
              56.13
            ],
            "isSafety": true
          },
          {
            "id": "s17",
            "text": "Appelez les secours au 118.",
            "cue": [
              56.73,
              58.48
            ],
            "isSafety": true
          },
          {
            "id": "s18",
            "text": "Si un véhicule est là, partez sans les attendre.",
            "cue": [
              59.08,
              61.74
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
        "text": "Voici les cours. Touchez le bouton avec la flèche pour garder un cours dans le téléphone. Ensuite, il marche sans réseau.",
        "cue": [
          9.61,
          17.54
        ]
      },
      "home": {
        "id": "home",
        "text": "Vous êtes à l'accueil. Touchez le grand bouton vert clair pour apprendre. Le bouton rouge montre les premiers secours.",
        "cue": [
          18.14,
          25.2
        ]
      },
      "learn": {
        "id": "learn",
        "text": "Voici vos cours. Touchez le grand bouton vert clair pour continuer, ou touchez une image pour choisir une leçon.",
        "cue": [
          25.8,
          32.75
        ]
      },
      "quizPassed": {
        "id": "quizPassed",
        "text": "Bravo, vous avez réussi ! Touchez le bouton vert clair, en bas, pour continuer. Touchez une image pour revoir une erreur.",
        "cue": [
          33.35,
          41.9
        ]
      },
      "quizFailed": {
        "id": "quizFailed",
        "text": "Ce n'est pas encore réussi. Touchez une image pour revoir une erreur. Puis touchez le bouton vert clair, en bas, pour recommencer.",
        "cue": [
          42.5,
          51.05
        ]
      },
      "reviewDone": {
        "id": "reviewDone",
        "text": "La révision est finie. Touchez une image pour revoir une erreur, ou le bouton vert clair, en bas, pour continuer.",
        "cue": [
          51.65,
          59
        ]
      }
    }
  }
};
const ee = { ...fr, "firstAid": { ...fr["firstAid"], "cards": [{ ...fr["firstAid"]["cards"][0], "sentences": [{ ...fr["firstAid"]["cards"][0]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][0]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][0]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][1], "sentences": [{ ...fr["firstAid"]["cards"][1]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][1]["sentences"][1], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][2], "sentences": [{ ...fr["firstAid"]["cards"][2]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][2]["sentences"][1], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][3], "sentences": [{ ...fr["firstAid"]["cards"][3]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][4], "sentences": [{ ...fr["firstAid"]["cards"][4]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][4]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][4]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][5], "sentences": [{ ...fr["firstAid"]["cards"][5]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][2], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][3], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][4], "isFallback": true }] }] }, "prompts": { ...fr["prompts"], "lines": { ...fr["prompts"]["lines"], "language": { ...fr["prompts"]["lines"]["language"], "isFallback": true }, "packs": { ...fr["prompts"]["lines"]["packs"], "isFallback": true }, "home": { ...fr["prompts"]["lines"]["home"], "isFallback": true }, "learn": { ...fr["prompts"]["lines"]["learn"], "isFallback": true }, "quizPassed": { ...fr["prompts"]["lines"]["quizPassed"], "isFallback": true }, "quizFailed": { ...fr["prompts"]["lines"]["quizFailed"], "isFallback": true }, "reviewDone": { ...fr["prompts"]["lines"]["reviewDone"], "isFallback": true } } } };
const kbp = { ...fr, "firstAid": { ...fr["firstAid"], "cards": [{ ...fr["firstAid"]["cards"][0], "sentences": [{ ...fr["firstAid"]["cards"][0]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][0]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][0]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][1], "sentences": [{ ...fr["firstAid"]["cards"][1]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][1]["sentences"][1], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][2], "sentences": [{ ...fr["firstAid"]["cards"][2]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][2]["sentences"][1], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][3], "sentences": [{ ...fr["firstAid"]["cards"][3]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][3]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][4], "sentences": [{ ...fr["firstAid"]["cards"][4]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][4]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][4]["sentences"][2], "isFallback": true }] },
{ ...fr["firstAid"]["cards"][5], "sentences": [{ ...fr["firstAid"]["cards"][5]["sentences"][0], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][1], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][2], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][3], "isFallback": true },
{ ...fr["firstAid"]["cards"][5]["sentences"][4], "isFallback": true }] }] }, "prompts": { ...fr["prompts"], "lines": { ...fr["prompts"]["lines"], "language": { ...fr["prompts"]["lines"]["language"], "isFallback": true }, "packs": { ...fr["prompts"]["lines"]["packs"], "isFallback": true }, "home": { ...fr["prompts"]["lines"]["home"], "isFallback": true }, "learn": { ...fr["prompts"]["lines"]["learn"], "isFallback": true }, "quizPassed": { ...fr["prompts"]["lines"]["quizPassed"], "isFallback": true }, "quizFailed": { ...fr["prompts"]["lines"]["quizFailed"], "isFallback": true }, "reviewDone": { ...fr["prompts"]["lines"]["reviewDone"], "isFallback": true } } } };
export const BUILTIN = { fr, ee, kbp };
export const BUILTIN_FILES = {
  'first-aid-fr.ogg': process.env.EXPO_OS === 'ios' ? require('./first-aid-fr.m4a') : require('./first-aid-fr.ogg'),
  'prompts-fr.ogg': process.env.EXPO_OS === 'ios' ? require('./prompts-fr.m4a') : require('./prompts-fr.ogg'),
};
