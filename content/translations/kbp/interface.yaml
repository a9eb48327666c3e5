common.back:
  fr: Retour
  text: Pɩsɩ wayɩ
  status: draft
common.cancel:
  fr: Annuler
  text: Ɖɩzɩ
  status: draft
common.close:
  fr: Fermer
  text: Ɖɩɣ
  status: draft
common.continue:
  fr: Continuer
  text: Wolo ɛsɩndaa
  status: draft
common.delete:
  fr: Supprimer
  text: Hɩzɩ
  status: draft
common.edit:
  fr: Modifier
  text: Ñɔɔzɩ
  status: draft
common.save:
  fr: Enregistrer
  text: Tɔsɩ
  status: draft
common.retry:
  fr: Réessayer
  text: Tasɩ maɣzʋʋ
  status: draft
common.loading:
  fr: Un instant…
  text: Ɖaŋ pazɩ…
  status: draft
common.offline:
  fr: Hors ligne
  text: Réseau fɛyɩ
  status: draft
common.connectionNeeded:
  fr: Connexion nécessaire
  text: Pɩpɔzʋʋ réseau
  status: draft
common.inFrench:
  fr: Texte en français
  text: Tɔm wɛ Fransɩɩ taa
  status: draft
common.draft:
  fr: Traduction à vérifier
  text: Pɩwɛɛ se pewili tɔm ɖɛzʋʋ taa
  status: draft
common.help:
  fr: Écouter l’aide
  text: Welesi sɩnaʋ
  status: draft
common.stopHelp:
  fr: Arrêter l’aide
  text: Sɩnzɩ sɩnaʋ
  status: draft
common.saveFailed:
  fr: Rien n’a été enregistré. Libérez de la place sur le téléphone, puis réessayez.
  text: Pɔtɔtɔsɩ pʋyʋ. La nɛ lone wɛɛ kaŋgalaafu taa, nɛ ŋtasɩ maɣzʋʋ.
  status: draft
common.discardTitle:
  fr: Quitter sans enregistrer ?
  text: Ŋtɔtɔsɩda. Ŋsɔɔlaa se ŋɖɛɛ na ?
  status: draft
common.discardMessage:
  fr: Ce que vous avez écrit sera perdu.
  text: Tɔm ndʋ ŋmawa yɔ tɩkaɣ lebu.
  status: draft
common.discard:
  fr: Quitter
  text: Ɖɛɛ
  status: draft
trouble.readTitle:
  fr: Vos données ne s’ouvrent pas
  text: Paapɩzɩɣ pokuli ñe-kiheyitu
  status: draft
trouble.readMessage:
  fr: Rien n’est effacé. Réessayez. Si cela continue, redémarrez le téléphone.
  text: Patahɩzɩ pʋyʋ. Tasɩ maɣzʋʋ. Yee pɩtasɩ mbʋ labʋ yɔ, la redémarrer kaŋgalaafu.
  status: draft
trouble.damaged:
  fr: Des données sont abîmées. Reprenez une copie, ou effacez tout.
  text: Kiheyitu natʋyʋ wɛɛkaa. Kitina lɛɛzʋʋ, yaa hɩzɩ pɩ-tɩŋa.
  status: draft
trouble.unsaved:
  fr: Vos derniers changements ne sont pas enregistrés. Libérez de la place sur le téléphone.
  text: Pɔtɔtɔsɩ ña-wayɩ wayɩ ñɔɔzɩtʋ. La nɛ lone wɛɛ kaŋgalaafu taa.
  status: draft
trouble.crashTitle:
  fr: Cet écran s’est arrêté
  text: Takayɩhayʋʋ kʋnɛ kɩsɩŋaa
  status: draft
trouble.crashMessage:
  fr: Vos données enregistrées sont en sécurité.
  text: Ñe-kiheyitu ndʋ ŋtɔsaa yɔ tɩwɛ camɩyɛ.
  status: draft
trouble.goHome:
  fr: Aller à l’accueil
  text: Wolo talɩ ɖeu ɖeɖe
  status: draft
trouble.damagedAtLaunch:
  fr: Des données sont abîmées. Nuku peut les effacer et continuer. Vous pourrez ensuite reprendre une copie.
  text: Kiheyitu natʋyʋ wɛɛkaa. Nuku pɩzɩɣ ɛhɩzɩ-tʋ nɛ ewolo ɛsɩndaa. Pʋwayɩ lɛ, ŋpɩzɩɣ ŋkitina lɛɛzʋʋ.
  status: draft
trouble.dropDamage:
  fr: Effacer ce qui est abîmé
  text: Hɩzɩ mbʋ pɩwɛɛkaa yɔ
  status: draft
topics.rice:
  fr: Riz
  text: Mɔʋ
  status: draft
topics.cocoa:
  fr: Cacao
  text: Kookoo
  status: draft
topics.market_gardening:
  fr: Maraîchage
  text: Ɖozi hatʋ haɖaʋ
  status: draft
welcome.tagline:
  fr: Apprendre, cultiver, gagner.
  text: Kpɛlɩkɩ, hayɩ, hiɣ kɛzɛɣa.
  status: draft
welcome.chooseLanguage:
  fr: Choisissez votre langue
  text: Lɩzɩ ña-kʋnʋŋ
  status: draft
welcome.choosePacks:
  fr: Choisissez vos cours
  text: Lɩzɩ mbʋ ŋkaɣ kpɛlɩkʋʋ yɔ
  status: draft
welcome.packsHint:
  fr: Téléchargez une fois. Apprenez ensuite sans réseau.
  text: La télécharger tam kʋɖʋm. Pʋwayɩ lɛ, kpɛlɩkɩ paa réseau ɛfɛyɩ yɔ.
  status: draft
welcome.draftNotice:
  fr: Cette traduction est faite par une machine. Elle peut avoir des erreurs.
  text: Machine ɖɛzɩna tɔm tʋnɛ. Yiɣduu pɩzɩɣ pɩwɛɛ tɩ-taa.
  status: draft
packs.title:
  fr: Cours et jeux
  text: Kpɛlɩkʋʋ nɛ aleɣya
  status: draft
packs.download:
  fr: Télécharger
  text: Télécharger
  status: draft
packs.update:
  fr: Mettre à jour
  text: Kpaɣ version kɩfalʋʋ
  status: draft
packs.pause:
  fr: Pause
  text: Sɩŋ pazɩ
  status: draft
packs.resume:
  fr: Reprendre
  text: Tasɩ wobu
  status: draft
packs.ready:
  fr: Sur le téléphone
  text: Pɩwɛ kaŋgalaafu taa
  status: draft
packs.updateAvailable:
  fr: Une nouvelle version existe. Seuls les changements sont téléchargés.
  text: Version kɩfalʋʋ wɛɛ. Mbʋ pɩlɛɣzaa yɔ ɖeke palakɩ télécharger.
  status: draft
packs.progress:
  fr: "{{received}} sur {{total}}"
  text: "{{received}} / {{total}}"
  status: draft
packs.waiting:
  fr: Cela reprendra quand le réseau reviendra.
  text: Réseau pɩsaa lɛ, pɩkaɣ wobu ɛsɩndaa.
  status: draft
packs.interrupted:
  fr: Le serveur ne répond pas. Ce qui est déjà reçu est gardé.
  text: Serveur eecosuu. Mbʋ ŋtɛm mʋʋ yɔ pɩkazɩɣ.
  status: draft
packs.failure.damaged:
  fr: Le fichier reçu est abîmé.
  text: Takayaɣ ŋga ŋmʋwa yɔ kɛwɛɛkaa.
  status: draft
packs.failure.space:
  fr: Le téléphone est plein. Libérez de la place, puis réessayez.
  text: Kaŋgalaafu suwa. La nɛ lone wɛɛ, nɛ ŋtasɩ maɣzʋʋ.
  status: draft
packs.tooNew:
  fr: Mettez Nuku à jour pour avoir cette version.
  text: Se ŋhiɣ version kʋnɛ lɛ, kpaɣ Nuku version kɩfalʋʋ.
  status: draft
packs.noSpaceTitle:
  fr: Pas assez de place
  text: Lone tatalɩ
  status: draft
packs.noSpace:
  fr: Il faut {{needed}} de place libre. Libérez encore {{lacking}}, puis réessayez.
  text: Pɩpɔzʋʋ lone {{needed}}. Sɔzɩ lone {{lacking}}, nɛ ŋtasɩ maɣzʋʋ.
  status: draft
packs.cancelTitle:
  fr: Supprimer ce qui est déjà reçu ?
  text: Ŋsɔɔlaa se ŋhɩzɩ mbʋ ŋtɛm mʋʋ yɔ na ?
  status: draft
packs.deleteTitle:
  fr: Supprimer « {{title}} » du téléphone ?
  text: Ŋsɔɔlaa se ŋhɩzɩ « {{title}} » kaŋgalaafu taa na ?
  status: draft
packs.deleteMessage:
  fr: Vos résultats sont gardés. Il faudra le réseau pour le télécharger de nouveau.
  text: Ñe-résultat waa kazɩɣ. Se ŋtasɩ labʋ télécharger lɛ, pɩkaɣ pɔzʋʋ réseau.
  status: draft
packs.deleteItemMessage:
  fr: Il faudra le réseau pour le télécharger de nouveau.
  text: Se ŋtasɩ labʋ télécharger lɛ, pɩkaɣ pɔzʋʋ réseau.
  status: draft
packs.listOffline:
  fr: Allumez les données mobiles ou le Wi-Fi pour télécharger.
  text: Se ŋla télécharger lɛ, kuli données mobiles yaa Wi-Fi.
  status: draft
packs.listEmpty:
  fr: Il n’y a encore rien à télécharger.
  text: Lɛɛlɛɛyɔ, pʋyʋ fɛyɩ se ŋla télécharger.
  status: draft
packs.voice.fr:
  fr: Voix en français
  text: Nɔɔ wɛ Fransɩɩ taa
  status: draft
packs.voice.ee:
  fr: Voix en éwé
  text: Nɔɔ wɛ Éwé taa
  status: draft
packs.voice.kbp:
  fr: Voix en kabyè
  text: Nɔɔ wɛ Kabɩyɛ taa
  status: draft
packs.shared:
  fr: Vous avez ce cours dans une autre langue. Seul ce qui manque est téléchargé.
  text: Ŋwɛna kpɛlɩkʋʋ pʋnɛ kʋnʋŋ lɛɛkʋ taa. Mbʋ pɩkazaa yɔ ɖeke palakɩ télécharger.
  status: draft
packs.repair:
  fr: Réparer
  text: Ñɔɔzɩ takayaɣ
  status: draft
packs.repairMessage:
  fr: Un fichier est peut-être abîmé. Il faut le réseau pour le réparer. Rien n’est effacé.
  text: Pɩtatɩlɩ, takayaɣ nakɛyɛ wɛɛkaa. Pɩpɔzʋʋ réseau se pɔñɔɔzɩ-kɛ. Patahɩzɩ pʋyʋ.
  status: draft
home.greeting:
  fr: Bonjour !
  text: Ña nɛ lɩʋ !
  status: draft
home.greetingName:
  fr: Bonjour, {{name}} !
  text: Ña nɛ lɩʋ, {{name}} !
  status: draft
home.learn:
  fr: Apprendre
  text: Kpɛlɩkɩ
  status: draft
home.games:
  fr: Jeux
  text: Aleɣya
  status: draft
home.farm:
  fr: Ma ferme
  text: Ma-haɖaʋ
  status: draft
home.forum:
  fr: Forum
  text: Forum
  status: draft
home.library:
  fr: Bibliothèque
  text: Takayɩsɩ ɖɩzɩyɛ
  status: draft
home.settings:
  fr: Réglages
  text: Pasɩmamañʋʋ cɔlʋʋ
  status: draft
home.firstAid:
  fr: Premiers secours
  text: Kajalaɣ sɩnaʋ
  status: draft
learn.lesson:
  fr: Leçon
  text: Leçon
  status: draft
learn.lessons:
  fr: Les leçons
  text: Leçon waa
  status: draft
learn.start:
  fr: Commencer
  text: Paɣzɩ
  status: draft
learn.continueLesson:
  fr: Continuer
  text: Wolo ɛsɩndaa
  status: draft
learn.takeQuiz:
  fr: Faire le quiz
  text: La santaɖaʋ
  status: draft
learn.getCourses:
  fr: Télécharger un cours
  text: La télécharger kpɛlɩkʋʋ
  status: draft
learn.emptyTitle:
  fr: Pas encore de cours
  text: Ŋfɛyɩna kpɛlɩkʋʋ lɛɛlɛɛyɔ
  status: draft
learn.otherLanguage:
  fr: Ce cours n’est pas encore téléchargé dans votre langue.
  text: Ŋtalabɩta télécharger kpɛlɩkʋʋ pʋnɛ ña-kʋnʋŋ taa.
  status: draft
learn.timely:
  fr: Pour votre champ
  text: Ña-hayɩm yɔɔ tɔm
  status: draft
learn.listenToModule:
  fr: Écouter tout le module
  text: Welesi hɔɔlʋʋ kʋnɛ kɩ-tɩŋa
  status: draft
learn.listened:
  fr: Écoutée
  text: Ŋwelesaa
  status: draft
learn.passedWith:
  fr: Réussie {{score}}
  text: Ŋwaba {{score}}
  status: draft
learn.passedLessons:
  fr: Leçons réussies
  text: Leçon waa mba ŋwaba yɔ
  status: draft
learn.taskDone:
  fr: Travail fait
  text: Tʋmɩyɛ tɛma
  status: draft
learn.markTask:
  fr: J’ai fait ce travail
  text: Malabɩ tʋmɩyɛ ɖɩnɛ
  status: draft
learn.cardKind.mistake:
  fr: L’erreur à éviter
  text: Taala yiɣduu pʋnɛ
  status: draft
learn.cardKind.recap:
  fr: À retenir
  text: Tɔzɩ pʋnɛ pɩ-yɔɔ
  status: draft
learn.cardKind.task:
  fr: À faire au champ
  text: Hayɩm taa tʋmɩyɛ
  status: draft
learn.syntheticVoice:
  fr: Voix de synthèse.
  text: Machine nɔɔ.
  status: draft
learn.unreviewed:
  fr: Aucun agronome n’a encore vérifié cette leçon.
  text: Agronome nɔɔyʋ tewilita leçon kʋnɛ kɩ-taa.
  status: draft
learn.brokenTitle:
  fr: La leçon ne s’ouvre pas
  text: Paapɩzɩɣ pokuli leçon
  status: draft
learn.voiceFailed:
  fr: La voix ne marche pas
  text: Nɔɔ ɛɛlakɩ tʋmɩyɛ
  status: draft
player.play:
  fr: Écouter
  text: Welesi
  status: draft
player.pause:
  fr: Pause
  text: Sɩŋ pazɩ
  status: draft
player.backOneSentence:
  fr: Revenir d’une phrase
  text: Pɩsɩ wayɩ phrase kʋɖʋm
  status: draft
player.previousCard:
  fr: Image précédente
  text: Wayɩ kɩlɛmʋʋ
  status: draft
player.nextCard:
  fr: Image suivante
  text: Kɩlɛmʋʋ kɩtɩŋʋʋ
  status: draft
player.position:
  fr: Position dans la leçon
  text: Ɖenɖe ŋtalaa leçon taa yɔ
  status: draft
player.speed:
  fr: "Vitesse de la voix : {{speed}}"
  text: "Nɔɔ vitesse : {{speed}}"
  status: draft
quiz.title:
  fr: Quiz
  text: Santaɖaʋ
  status: draft
quiz.result:
  fr: Résultat
  text: Résultat
  status: draft
quiz.confirm:
  fr: Valider
  text: Cuuzi
  status: draft
quiz.next:
  fr: Suivant
  text: Kɩtɩŋʋʋ
  status: draft
quiz.replay:
  fr: Écouter encore
  text: Tasɩ welesuu
  status: draft
quiz.right:
  fr: C’est juste !
  text: Pɩwɛ ɖeu !
  status: draft
quiz.wrong:
  fr: Ce n’est pas ça.
  text: Pɩtɩkɛ mbʋ.
  status: draft
quiz.rightOption:
  fr: Bonne réponse
  text: Cosuu kɩbam
  status: draft
quiz.wrongOption:
  fr: Mauvaise réponse
  text: Cosuu fɛyɩ ɖeu
  status: draft
quiz.passed:
  fr: Bravo, c’est réussi !
  text: Ŋlabɩ camɩyɛ, ŋwaba !
  status: draft
quiz.failed:
  fr: Pas encore réussi
  text: Ŋtawabɩta
  status: draft
quiz.passMark:
  fr: Il faut {{score}} pour réussir.
  text: Pɩwɛɛ se ŋhiɣ {{score}} pʋcɔ nɛ ŋwa.
  status: draft
quiz.best:
  fr: "Votre meilleur résultat : {{score}}"
  text: "Ñe-résultat ŋgʋ kɩkɩlaa yɔ : {{score}}"
  status: draft
quiz.retake:
  fr: Refaire le quiz
  text: Tasɩ santaɖaʋ labʋ
  status: draft
quiz.mistakes:
  fr: À revoir
  text: Tasɩ pʋnɛ cɔnaʋ
  status: draft
review.title:
  fr: Révision
  text: Tɔm yɔɔ tɔzʋʋ
  status: draft
review.due_one:
  fr: "{{count}} question"
  text: Tɔm pɔsɩtʋ {{count}}
  status: draft
review.due_other:
  fr: "{{count}} questions"
  text: Tɔm pɔsɩtʋ {{count}}
  status: draft
review.left_one:
  fr: Il reste {{count}} question à réviser.
  text: Pɩkazɩ tɔm pɔsɩtʋ {{count}} se ŋtɔzɩ tɩ-yɔɔ.
  status: draft
review.left_other:
  fr: Il reste {{count}} questions à réviser.
  text: Pɩkazɩ tɔm pɔsɩtʋ {{count}} se ŋtɔzɩ tɩ-yɔɔ.
  status: draft
review.toReview:
  fr: À réviser
  text: Pɩwɛɛ se ŋtɔzɩ
  status: draft
review.done:
  fr: Révision finie
  text: Tɔm yɔɔ tɔzʋʋ tɛma
  status: draft
review.later:
  fr: Les questions reviendront dans quelques jours.
  text: Tɔm pɔsɩtʋ kaɣ pɩsʋʋ kɩyakɩŋ pazɩ wayɩ.
  status: draft
completion.title:
  fr: Cours terminé
  text: Kpɛlɩkʋʋ tɛma
  status: draft
completion.open:
  fr: Voir ma carte de réussite
  text: Cɔna ma-wabʋ carte
  status: draft
completion.message:
  fr: "Cours « {{course}} » terminé : {{total}} leçons réussies."
  text: "Kpɛlɩkʋʋ « {{course}} » tɛma : ŋwabɩ leçon waa {{total}}."
  status: draft
completion.addName:
  fr: Mettre mon nom
  text: Ɖʋ ma-hɩɖɛ
  status: draft
completion.standing:
  fr: Cette carte est un souvenir. Ce n’est pas un diplôme officiel.
  text: Carte kʋnɛ kɩkɛ tɔzʋʋ wonuu. Kɩtɩkɛ komina diplôme.
  status: draft
search.title:
  fr: Chercher
  text: Ñɩnɩ
  status: draft
search.hintTitle:
  fr: Que cherchez-vous ?
  text: Ɛbɛ ŋñɩnɩɣ ?
  status: draft
search.hintMessage:
  fr: "Écrivez un mot, par exemple : semence."
  text: "Ma tɔm piye, ɛzɩ : ɖomaɣ."
  status: draft
search.noneTitle:
  fr: Rien trouvé
  text: Patana pʋyʋ
  status: draft
search.noneMessage:
  fr: Essayez un autre mot, ou téléchargez un autre cours.
  text: Maɣzɩ tɔm piye lɛɛɖɛ, yaa la télécharger kpɛlɩkʋʋ lɛɛbʋ.
  status: draft
firstAid.title:
  fr: Accident avec un pesticide ?
  text: Pesticide labɩ nɔɔyʋ kaɖɛ na ?
  status: draft
firstAid.hint:
  fr: Touchez une image pour écouter.
  text: Tukina kɩlɛmʋʋ yɔɔ nɛ ŋwelesi.
  status: draft
learners.title:
  fr: Qui apprend ?
  text: Anɩ kpɛlɩkɩɣna ?
  status: draft
learners.formTitle:
  fr: Personne
  text: Ɛyʋ
  status: draft
learners.hint:
  fr: Jusqu’à {{max}} personnes peuvent apprendre sur ce téléphone. Chacune garde ses résultats.
  text: Ɛyaa pɩzɩɣ patalɩ {{max}} nɛ pɛkpɛlɩkɩ kaŋgalaafu kʋnɛ kɩ-yɔɔ. Paa weyi ɛwɛna e-résultat waa.
  status: draft
learners.add:
  fr: Ajouter une personne
  text: Sɔzɩ ɛyʋ
  status: draft
learners.current:
  fr: C’est moi
  text: Ma lɛ
  status: draft
learners.symbol:
  fr: Votre image
  text: Ñɛ-kɩlɛmʋʋ
  status: draft
learners.name:
  fr: Votre nom, si vous voulez
  text: Ña-hɩɖɛ, yee ŋsɔɔlaa yɔ
  status: draft
learners.remove:
  fr: Supprimer cette personne
  text: Hɩzɩ ɛyʋ ɛnɛ
  status: draft
learners.removeTitle:
  fr: Supprimer cette personne ?
  text: Ŋsɔɔlaa se ŋhɩzɩ ɛyʋ ɛnɛ na ?
  status: draft
learners.removeMessage:
  fr: Ses résultats, ses révisions et ses jeux seront effacés.
  text: Pakaɣ hɩzʋʋ e-résultat waa, ɛ-tɔm yɔɔ tɔzʋʋ nɛ ɛ-aleɣya.
  status: draft
learners.symbols.sunny:
  fr: Soleil
  text: Wɩsɩ
  status: draft
learners.symbols.leaf:
  fr: Feuille
  text: Hayʋʋ
  status: draft
learners.symbols.water:
  fr: Eau
  text: Lɩm
  status: draft
learners.symbols.star:
  fr: Étoile
  text: Tɩɩŋa
  status: draft
learners.symbols.fish:
  fr: Poisson
  text: Kpakpayaɣ
  status: draft
learners.symbols.flower:
  fr: Fleur
  text: Hɛtʋ
  status: draft
learners.symbols.moon:
  fr: Lune
  text: Fenaɣ
  status: draft
learners.symbols.heart:
  fr: Cœur
  text: Laŋɩyɛ
  status: draft
learners.symbols.bicycle:
  fr: Vélo
  text: Cɛɛcɛ
  status: draft
learners.symbols.football:
  fr: Ballon
  text: Bombo
  status: draft
learners.symbols.musical-notes:
  fr: Musique
  text: Minziiki
  status: draft
learners.symbols.umbrella:
  fr: Parapluie
  text: Parapluie
  status: draft
farm.tabs.crops:
  fr: Cultures
  text: Culture waa
  status: draft
farm.tabs.sheep:
  fr: Moutons
  text: Heŋ
  status: draft
farm.tabs.finances:
  fr: Finances
  text: Liidiye
  status: draft
farm.noMatch:
  fr: Rien ne correspond à ce choix.
  text: Patana pʋyʋ mbʋ ŋlɩzaa yɔ pɩ-yɔɔ.
  status: draft
farm.plots.title:
  fr: Parcelle
  text: Hayɩm
  status: draft
farm.plots.emptyTitle:
  fr: Aucune parcelle
  text: Hayɩm fɛyɩ
  status: draft
farm.plots.emptyMessage:
  fr: Notez vos champs, puis ce que vous y cultivez.
  text: Ma ña-hayɩm, nɛ pʋwayɩ mbʋ ŋhakɩ pɩ-taa yɔ.
  status: draft
farm.plots.addFirst:
  fr: Ajouter la première parcelle
  text: Sɔzɩ kajalaɣ hayɩm
  status: draft
farm.plots.add:
  fr: Ajouter une parcelle
  text: Sɔzɩ hayɩm
  status: draft
farm.plots.deleteTitle:
  fr: Supprimer cette parcelle ?
  text: Ŋsɔɔlaa se ŋhɩzɩ hayɩm pʋnɛ na ?
  status: draft
farm.cycles.title:
  fr: Culture
  text: Culture
  status: draft
farm.cycles.emptyTitle:
  fr: Aucune culture
  text: Culture fɛyɩ
  status: draft
farm.cycles.emptyMessage:
  fr: Notez ce que vous semez sur cette parcelle.
  text: Ma mbʋ ŋɖuu hayɩm pʋnɛ pɩ-taa yɔ.
  status: draft
farm.cycles.addFirst:
  fr: Ajouter la première culture
  text: Sɔzɩ kajalaɣ culture
  status: draft
farm.cycles.add:
  fr: Ajouter une culture
  text: Sɔzɩ culture
  status: draft
farm.cycles.deleteTitle:
  fr: Supprimer cette culture ?
  text: Ŋsɔɔlaa se ŋhɩzɩ culture kʋnɛ na ?
  status: draft
farm.cycles.sowing:
  fr: "Semis : {{day}}"
  text: "Ɖuu : {{day}}"
  status: draft
farm.cycles.expected:
  fr: "Récolte prévue : {{day}}"
  text: "Pakaɣ kʋm : {{day}}"
  status: draft
farm.cycles.yield:
  fr: "Récolte : {{weight}}"
  text: "Kʋmtʋ : {{weight}}"
  status: draft
farm.cycles.spent:
  fr: "Dépenses : {{amount}}"
  text: "Liidiye lɩʋ : {{amount}}"
  status: draft
farm.cycles.markSown:
  fr: J’ai semé aujourd’hui
  text: Monɖuwa sɔnɔ
  status: draft
farm.activities.title:
  fr: Travail
  text: Tʋmɩyɛ
  status: draft
farm.activities.emptyTitle:
  fr: Aucun travail noté
  text: Ŋtama tʋmɩyɛ naɖɩyɛ
  status: draft
farm.activities.emptyMessage:
  fr: Notez chaque travail et ce qu’il a coûté.
  text: Ma paa tʋmɩyɛ nɖɩ, nɛ liidiye nɖɩ ŋhɛyaa yɔ.
  status: draft
farm.activities.addFirst:
  fr: Ajouter le premier travail
  text: Sɔzɩ kajalaɣ tʋmɩyɛ
  status: draft
farm.activities.add:
  fr: Ajouter un travail
  text: Sɔzɩ tʋmɩyɛ
  status: draft
farm.activities.deleteTitle:
  fr: Supprimer ce travail ?
  text: Ŋsɔɔlaa se ŋhɩzɩ tʋmɩyɛ ɖɩnɛ na ?
  status: draft
farm.sheep.title:
  fr: Animal
  text: Kpɩnɛ
  status: draft
farm.sheep.emptyTitle:
  fr: Aucun animal
  text: Kpɩnɛ fɛyɩ
  status: draft
farm.sheep.emptyMessage:
  fr: Notez vos moutons pour suivre leurs soins et leur poids.
  text: Ma ñe-heŋ, nɛ ŋtɩŋɩ ɩ-yɔɔ cɔnʋʋ nɛ i-yuŋ.
  status: draft
farm.sheep.addFirst:
  fr: Ajouter le premier animal
  text: Sɔzɩ kajalaɣ kpɩnɛ
  status: draft
farm.sheep.add:
  fr: Ajouter un animal
  text: Sɔzɩ kpɩnɛ
  status: draft
farm.sheep.deleteTitle:
  fr: Supprimer cet animal ?
  text: Ŋsɔɔlaa se ŋhɩzɩ kpɩnɛ ɖɩnɛ na ?
  status: draft
farm.sheep.born:
  fr: "Naissance : {{day}}"
  text: "Lʋlʋʋ : {{day}}"
  status: draft
farm.sheep.mother:
  fr: "Mère : {{tag}}"
  text: "Ɖoo : {{tag}}"
  status: draft
farm.sheep.search:
  fr: Chercher un numéro
  text: Ñɩnɩ numéro
  status: draft
farm.sheep.weightChart:
  fr: Poids
  text: Yuŋ
  status: draft
farm.sheep.weightSummary:
  fr: "Courbe du poids : {{firstWeight}} le {{firstDay}}, {{lastWeight}} le {{lastDay}}."
  text: "Yuŋ courbe : {{firstWeight}} ({{firstDay}} wiye), {{lastWeight}} ({{lastDay}} wiye)."
  status: draft
farm.sheep.present_one:
  fr: "{{count}} animal dans le troupeau"
  text: Kpɩnɛ {{count}} wɛ troupeau taa
  status: draft
farm.sheep.present_other:
  fr: "{{count}} animaux dans le troupeau"
  text: Kpɩna {{count}} wɛ troupeau taa
  status: draft
farm.sheepEvents.title:
  fr: Événement
  text: Mbʋ pɩlaba yɔ
  status: draft
farm.sheepEvents.emptyTitle:
  fr: Aucun événement
  text: Nabʋyʋ tɩla
  status: draft
farm.sheepEvents.emptyMessage:
  fr: Notez les vaccins, les pesées ou la vente de cet animal.
  text: Ma kpɩnɛ ɖɩnɛ ɖɩ-ɖatʋ, ɖi-yuŋ yaa ɖɩ-pɛdʋʋ.
  status: draft
farm.sheepEvents.addFirst:
  fr: Ajouter le premier événement
  text: Sɔzɩ mbʋ pɩlabɩ kajalaɣ yɔ
  status: draft
farm.sheepEvents.add:
  fr: Ajouter un événement
  text: Sɔzɩ mbʋ pɩlaba yɔ
  status: draft
farm.sheepEvents.deleteTitle:
  fr: Supprimer cet événement ?
  text: Ŋsɔɔlaa se ŋhɩzɩ mbʋ pɩlaba yɔ na ?
  status: draft
farm.transactions.title:
  fr: Opération
  text: Liidiye sʋʋ yaa lɩʋ
  status: draft
farm.transactions.emptyTitle:
  fr: Aucune opération
  text: Liidiye sʋʋ yaa lɩʋ fɛyɩ
  status: draft
farm.transactions.emptyMessage:
  fr: Notez l’argent qui entre et l’argent qui sort.
  text: Ma liidiye nɖɩ ɖɩsʋʋ yɔ nɛ nɖɩ ɖɩlɩɣ yɔ.
  status: draft
farm.transactions.addFirst:
  fr: Ajouter la première opération
  text: Sɔzɩ kajalaɣ liidiye sʋʋ yaa lɩʋ
  status: draft
farm.transactions.add:
  fr: Ajouter une opération
  text: Sɔzɩ liidiye sʋʋ yaa lɩʋ
  status: draft
farm.transactions.deleteTitle:
  fr: Supprimer cette opération ?
  text: Ŋsɔɔlaa se ŋhɩzɩ liidiye sʋʋ yaa lɩʋ kʋnɛ na ?
  status: draft
farm.ledger.income:
  fr: Recettes
  text: Liidiye sʋʋ
  status: draft
farm.ledger.expense:
  fr: Dépenses
  text: Liidiye lɩʋ
  status: draft
farm.ledger.net:
  fr: Résultat
  text: Kɛzɛɣa yaa lesuu
  status: draft
farm.ledger.upcoming:
  fr: "Dépenses prévues, pas encore comptées : {{amount}}"
  text: "Liidiye nɖɩ ɖɩkaɣ lɩʋ nɛ patakalɩta-ɖɩ yɔ : {{amount}}"
  status: draft
farm.ledger.period:
  fr: Période
  text: Alɩwaatʋ
  status: draft
farm.ledger.spans.all:
  fr: Toutes dates
  text: Alɩwaatʋ tɩŋa
  status: draft
farm.ledger.spans.month:
  fr: Un mois
  text: Fenaɣ kʋɖʋmaɣ
  status: draft
farm.ledger.spans.year:
  fr: Une année
  text: Pɩnaɣ kʋɖʋmaɣ
  status: draft
farm.ledger.spans.dates:
  fr: Entre deux dates
  text: Kɩyakɩŋ naalɛ hɛkʋ taa
  status: draft
farm.ledger.anyCategory:
  fr: Tout
  text: Pɩtɩŋa
  status: draft
farm.ledger.earlier:
  fr: Période précédente
  text: Wayɩ alɩwaatʋ
  status: draft
farm.ledger.later:
  fr: Période suivante
  text: Alɩwaatʋ kɩtɩŋɩtʋ
  status: draft
farm.ledger.from:
  fr: Premier jour
  text: Kajalaɣ evemiye
  status: draft
farm.ledger.to:
  fr: Dernier jour
  text: Kɛdɛzaɣ evemiye
  status: draft
farm.ledger.chart:
  fr: Graphique des recettes et des dépenses par mois, entre {{first}} et {{last}}
  text: Paa fenaɣ ŋga liidiye sʋʋ nɛ liidiye lɩʋ graphique, kpaɣnɩ {{first}} nɛ piwolo {{last}}
  status: draft
farm.ledger.figures:
  fr: Chiffres par mois
  text: Paa fenaɣ ŋga liidiye
  status: draft
farm.ledger.source.activity:
  fr: Parcelle {{label}}
  text: Hayɩm {{label}}
  status: draft
farm.ledger.source.sheep_event:
  fr: Animal {{label}}
  text: Kpɩnɛ {{label}}
  status: draft
farm.months.m01:
  fr: janvier {{year}}
  text: Kɔlaɣ fenaɣ {{year}}
  status: draft
farm.months.m02:
  fr: février {{year}}
  text: Lɛlaɣ fenaɣ {{year}}
  status: draft
farm.months.m03:
  fr: mars {{year}}
  text: Lakɩŋ fenaɣ {{year}}
  status: draft
farm.months.m04:
  fr: avril {{year}}
  text: Ɖomaɣ fenaɣ {{year}}
  status: draft
farm.months.m05:
  fr: mai {{year}}
  text: Agoza fenaɣ {{year}}
  status: draft
farm.months.m06:
  fr: juin {{year}}
  text: Mɩsɩkʋm fenaɣ {{year}}
  status: draft
farm.months.m07:
  fr: juillet {{year}}
  text: Hasɩyaɖɛ fenaɣ {{year}}
  status: draft
farm.months.m08:
  fr: août {{year}}
  text: Kɩyɛɛna fenaɣ {{year}}
  status: draft
farm.months.m09:
  fr: septembre {{year}}
  text: Salaŋ fenaɣ {{year}}
  status: draft
farm.months.m10:
  fr: octobre {{year}}
  text: Aloma fenaɣ {{year}}
  status: draft
farm.months.m11:
  fr: novembre {{year}}
  text: Kamɩŋ fenaɣ {{year}}
  status: draft
farm.months.m12:
  fr: décembre {{year}}
  text: Saŋayɩŋ fenaɣ {{year}}
  status: draft
farm.words.rice:
  fr: Riz
  text: Mɔʋ
  status: draft
farm.words.cocoa:
  fr: Cacao
  text: Kookoo
  status: draft
farm.words.maize:
  fr: Maïs
  text: Saamɩla
  status: draft
farm.words.tomato:
  fr: Tomate
  text: Tomaatɩ
  status: draft
farm.words.chilli:
  fr: Piment
  text: Piment
  status: draft
farm.words.onion:
  fr: Oignon
  text: Oignon
  status: draft
farm.words.okra:
  fr: Gombo
  text: Gombo
  status: draft
farm.words.cassava:
  fr: Manioc
  text: Manioc
  status: draft
farm.words.yam:
  fr: Igname
  text: Igname
  status: draft
farm.words.soya:
  fr: Soja
  text: Soja
  status: draft
farm.words.planned:
  fr: Prévu
  text: Pakaɣ labʋ
  status: draft
farm.words.growing:
  fr: En cours
  text: Pɩwɛɛ pɩñɔʋ
  status: draft
farm.words.harvested:
  fr: Récolté
  text: Pɛtɛm kʋm
  status: draft
farm.words.abandoned:
  fr: Abandonné
  text: Peyebi-pʋ
  status: draft
farm.words.done:
  fr: Déjà fait
  text: Pɛtɛm labʋ
  status: draft
farm.words.ploughing:
  fr: Labour
  text: Tɛtʋ cɔzʋʋ
  status: draft
farm.words.sowing:
  fr: Semis
  text: Ɖuu
  status: draft
farm.words.weeding:
  fr: Sarclage
  text: Layʋʋ
  status: draft
farm.words.fertilising:
  fr: Engrais
  text: Anaasayɩ huɖe
  status: draft
farm.words.treatment:
  fr: Traitement
  text: Pesticide ɖʋʋ
  status: draft
farm.words.harvest:
  fr: Récolte
  text: Kʋmtʋ
  status: draft
farm.words.other:
  fr: Autre
  text: Lɛɛbʋ
  status: draft
farm.words.F:
  fr: Femelle
  text: Halʋ
  status: draft
farm.words.M:
  fr: Mâle
  text: Abalʋ
  status: draft
farm.words.active:
  fr: Présent
  text: Ɖɩwɛɛ
  status: draft
farm.words.sold:
  fr: Vendu
  text: Pɛpɛdɩ-ɖɩ
  status: draft
farm.words.dead:
  fr: Mort
  text: Ɖɩsɩba
  status: draft
farm.words.birth:
  fr: Naissance
  text: Lʋlʋʋ
  status: draft
farm.words.vaccination:
  fr: Vaccin
  text: Ɖatʋ
  status: draft
farm.words.deworming:
  fr: Vermifuge
  text: Sonzoowe kɔyɛ
  status: draft
farm.words.weighing:
  fr: Pesée
  text: Yuŋ maɣzʋʋ
  status: draft
farm.words.sale:
  fr: Vente
  text: Pɛdʋʋ
  status: draft
farm.words.death:
  fr: Décès
  text: Sɩm
  status: draft
farm.words.note:
  fr: Note
  text: Tɔm kɩmatʋ
  status: draft
farm.words.income:
  fr: Recette
  text: Liidiye sʋʋ
  status: draft
farm.words.expense:
  fr: Dépense
  text: Liidiye lɩʋ
  status: draft
farm.words.crop_sale:
  fr: Vente de récolte
  text: Kʋmtʋ pɛdʋʋ
  status: draft
farm.words.sheep_sale:
  fr: Vente de mouton
  text: Heu pɛdʋʋ
  status: draft
farm.words.support:
  fr: Aide ou don
  text: Sɩnaʋ yaa haʋ
  status: draft
farm.words.labour:
  fr: Ouvriers
  text: Tʋmlaɖaa
  status: draft
farm.words.transport:
  fr: Transport
  text: Nʋmɔʋ wobu
  status: draft
farm.words.tools:
  fr: Outils
  text: Tʋmɩyɛ wondu
  status: draft
farm.words.animal_purchase:
  fr: Achat d’animal
  text: Kpɩnɛ yabʋ
  status: draft
farm.words.animal_care:
  fr: Soins et aliments
  text: Kɔyɛ nɛ tɔɔnaɣ
  status: draft
farm.fields.name:
  fr: Nom de la parcelle
  text: Hayɩm hɩɖɛ
  status: draft
farm.fields.areaHa:
  fr: Surface en hectares
  text: Walanzɩ (ha)
  status: draft
farm.fields.notes:
  fr: Note
  text: Tɔm kɩmatʋ
  status: draft
farm.fields.crop:
  fr: Que cultivez-vous ?
  text: Ɛbɛ ŋhakɩ ?
  status: draft
farm.fields.otherCrop:
  fr: Nom de la culture
  text: Culture hɩɖɛ
  status: draft
farm.fields.status:
  fr: État de la culture
  text: Culture wɛtʋ
  status: draft
farm.fields.sowingDate:
  fr: Date du semis
  text: Ɖuu evemiye
  status: draft
farm.fields.expectedHarvestDate:
  fr: Récolte prévue
  text: Evemiye nɖɩ ŋkaɣ kʋm yɔ
  status: draft
farm.fields.activityType:
  fr: Quel travail ?
  text: Tʋmɩyɛ nɖɩ ?
  status: draft
farm.fields.isPlanned:
  fr: Fait ou prévu ?
  text: Pɛtɛm labʋ yaa pakaɣ labʋ ?
  status: draft
farm.fields.date:
  fr: Date
  text: Evemiye
  status: draft
farm.fields.costFcfa:
  fr: Coût en francs
  text: Liidiye hɛyʋʋ (francs)
  status: draft
farm.fields.quantity:
  fr: Quantité
  text: Ɛzɩma pɩɖɔwa yɔ
  status: draft
farm.fields.harvestKg:
  fr: Récolte en kilos
  text: Kʋmtʋ (kg)
  status: draft
farm.fields.unit:
  fr: Unité
  text: Kɩmaɣzʋʋ
  status: draft
farm.fields.tag:
  fr: Numéro ou nom
  text: Numéro yaa hɩɖɛ
  status: draft
farm.fields.newTag:
  fr: Nouveau numéro
  text: Numéro kɩfalʋʋ
  status: draft
farm.fields.sex:
  fr: Sexe
  text: Abalʋ yaa halʋ
  status: draft
farm.fields.birthDate:
  fr: Date de naissance
  text: Lʋlʋʋ evemiye
  status: draft
farm.fields.motherId:
  fr: Mère
  text: Ɖoo
  status: draft
farm.fields.eventType:
  fr: Que s’est-il passé ?
  text: Ɛbɛ labɩna ?
  status: draft
farm.fields.noteType:
  fr: Que voulez-vous noter ?
  text: Ɛbɛ ŋsɔɔlaa se ŋma ?
  status: draft
farm.fields.weightKg:
  fr: Poids en kilos
  text: Yuŋ (kg)
  status: draft
farm.fields.price:
  fr: Prix de vente en francs
  text: Pɛdʋʋ liidiye (francs)
  status: draft
farm.fields.kind:
  fr: Recette ou dépense ?
  text: Liidiye sʋʋ yaa liidiye lɩʋ ?
  status: draft
farm.fields.amountFcfa:
  fr: Montant en francs
  text: Liidiye ñʋʋ (francs)
  status: draft
farm.fields.category:
  fr: Catégorie
  text: Pɩlɩʋ
  status: draft
farm.fields.label:
  fr: Détail
  text: Kɛdɩtʋ
  status: draft
farm.hints.areaHa:
  fr: Un quart d’hectare s’écrit 0,25.
  text: Yee pɩkɛ quart d’hectare yɔ, ma 0,25.
  status: draft
farm.hints.costFcfa:
  fr: Ce coût s’ajoute tout seul à vos dépenses.
  text: Nuku maɣmaɣ sɔzʋʋ liidiye ɖɩnɛ ñe-liidiye lɩʋ yɔɔ.
  status: draft
farm.hints.price:
  fr: Ce prix s’ajoute tout seul à vos recettes.
  text: Nuku maɣmaɣ sɔzʋʋ liidiye ɖɩnɛ ñe-liidiye sʋʋ yɔɔ.
  status: draft
farm.hints.unit:
  fr: "Par exemple : kg, sacs, jours."
  text: "Ɖɩkpaɣ ɛzɩ : kg, huyiŋ, kɩyakɩŋ."
  status: draft
farm.hints.newTag:
  fr: Un autre animal porte maintenant son numéro. Donnez-lui un nouveau numéro.
  text: Kpɩnɛ lɛɛɖɛ wɛna ɖi-numéro lɛɛlɛɛyɔ. Ha-ɖɩ numéro kɩfalʋʋ.
  status: draft
farm.hints.noteType:
  fr: Un animal vendu ou mort ne reçoit plus que des notes.
  text: Yee pɛpɛdɩ kpɩnɛ yaa ɖɩsɩba yɔ, tɔm kɩmatʋ ɖeke ŋpɩzɩɣ ŋsɔzɩ.
  status: draft
farm.form.notSaved:
  fr: Pas enregistré
  text: Pɔtɔtɔsɩ
  status: draft
farm.form.optional:
  fr: "{{label}} (facultatif)"
  text: "{{label}} (pɩfɛyɩ kɩjɛyʋʋ)"
  status: draft
farm.form.chooseDay:
  fr: Choisir un jour
  text: Lɩzɩ evemiye
  status: draft
farm.form.confirmDay:
  fr: Choisir
  text: Lɩzɩ
  status: draft
farm.form.clearDay:
  fr: Enlever la date
  text: Hɩzɩ evemiye
  status: draft
farm.form.noMother:
  fr: Inconnue
  text: Paasɩŋ
  status: draft
farm.deletion.final:
  fr: Vous ne pourrez pas revenir en arrière.
  text: Ŋŋpɩzɩɣ ŋkitina mbʋ ŋhɩzaa yɔ.
  status: draft
farm.deletion.losses:
  fr: "Ceci sera supprimé pour toujours :"
  text: "Pakaɣ hɩzʋʋ pʋnɛ tamtam :"
  status: draft
farm.deletion.income:
  fr: "{{amount}} de recettes"
  text: Liidiye sʋʋ {{amount}}
  status: draft
farm.deletion.expense:
  fr: "{{amount}} de dépenses"
  text: Liidiye lɩʋ {{amount}}
  status: draft
farm.deletion.returns:
  fr: L’animal revient dans le troupeau.
  text: Kpɩnɛ pɩsɩɣ troupeau taa.
  status: draft
farm.problems.missing:
  fr: Il manque cette réponse.
  text: Pɩwɛɛ se ŋcosi cɩnɛ.
  status: draft
farm.problems.notChosen:
  fr: Touchez une des réponses.
  text: Tukina cosuu kʋɖʋm yɔɔ.
  status: draft
farm.problems.tooLong:
  fr: Ce texte est trop long.
  text: Tɔm tʋnɛ tɩkɩlɩ ɖaɣlʋʋ.
  status: draft
farm.problems.notDay:
  fr: Choisissez un jour du calendrier.
  text: Lɩzɩ evemiye calendrier taa.
  status: draft
farm.problems.future:
  fr: Ce jour n’est pas encore arrivé.
  text: Evemiye ɖɩnɛ ɖɩtatalɩta.
  status: draft
farm.problems.notPositive:
  fr: Écrivez un nombre plus grand que 0.
  text: Ma nombre ŋgʋ kɩkɩlɩ 0 yɔ.
  status: draft
farm.problems.notWhole:
  fr: Le franc n’a pas de centimes. Écrivez un nombre entier, comme 1 500.
  text: Franc fɛyɩna centimes. Ma nombre ŋgʋ kɩfɛyɩna virgule yɔ, ɛzɩ 1 500.
  status: draft
farm.problems.notFrancs:
  fr: Écrivez le montant en chiffres, comme 15 000.
  text: Ma liidiye ñʋʋ nɛ chiffres, ɛzɩ 15 000.
  status: draft
farm.problems.notNumber:
  fr: Écrivez un nombre, comme 12 ou 2,5.
  text: Ma nombre, ɛzɩ 12 yaa 2,5.
  status: draft
farm.problems.ambiguous:
  fr: Ce nombre peut se lire de deux façons. Écrivez 1500 pour mille cinq cents, ou 1,5 pour un et demi.
  text: Papɩzɩɣ pakalɩ nombre kʋnɛ nʋmɔŋ naalɛ yɔɔ. Yee pɩkɛ mille cinq cents yɔ, ma 1500. Yee pɩkɛ kʋɖʋm nɛ hɔɔlʋʋ yɔ, ma 1,5.
  status: draft
farm.problems.tooPrecise:
  fr: Gardez au plus 4 chiffres après la virgule.
  text: Taama pɩkɩlɩ chiffres 4 virgule wayɩ.
  status: draft
farm.problems.tooLarge.amountFcfa:
  fr: Le maximum est {{amountFcfa}} F.
  text: Pɩtaakɩlɩ {{amountFcfa}} F.
  status: draft
farm.problems.tooLarge.areaHa:
  fr: Le maximum est {{areaHa}} ha.
  text: Pɩtaakɩlɩ {{areaHa}} ha.
  status: draft
farm.problems.tooLarge.weightKg:
  fr: Le maximum est {{weightKg}} kg.
  text: Pɩtaakɩlɩ {{weightKg}} kg.
  status: draft
farm.problems.tooLarge.quantity:
  fr: Le maximum est {{quantity}}.
  text: Pɩtaakɩlɩ {{quantity}}.
  status: draft
farm.problems.tagTaken:
  fr: Un animal du troupeau porte déjà ce numéro.
  text: Troupeau taa kpɩnɛ lɛɛɖɛ wɛna numéro kʋnɛ.
  status: draft
farm.problems.hasLambs:
  fr: Cet animal est noté comme la mère d’un autre.
  text: Pama se kpɩnɛ ɖɩnɛ ɖɩkɛ kpɩnɛ lɛɛɖɛ ɖoo.
  status: draft
farm.problems.notMother:
  fr: Cet animal ne peut pas être sa mère.
  text: Kpɩnɛ ɖɩnɛ ɖɩɩpɩzɩɣ ɖɩkɛ ɖi-ɖoo.
  status: draft
farm.problems.beforeMother:
  fr: Ce jour est avant la naissance de sa mère.
  text: Evemiye ɖɩnɛ ɖɩ-taa, patalʋlɩta ɖi-ɖoo.
  status: draft
farm.problems.afterEvents:
  fr: Cet animal a déjà un événement ou un petit avant ce jour.
  text: Pʋcɔ nɛ evemiye ɖɩnɛ ɖɩtalɩ lɛ, kpɩnɛ ɖɩnɛ ɖɩwɛna pɩɣa yaa nabʋyʋ labɩ-ɖɩ.
  status: draft
farm.problems.beforeBirth:
  fr: Ce jour est avant la naissance de l’animal.
  text: Evemiye ɖɩnɛ ɖɩ-taa, patalʋlɩta kpɩnɛ.
  status: draft
farm.problems.beforeEvents:
  fr: Cet animal a déjà un événement après ce jour.
  text: Evemiye ɖɩnɛ ɖɩ-wayɩ lɛ, nabʋyʋ labɩ kpɩnɛ ɖɩnɛ.
  status: draft
farm.problems.afterExit:
  fr: Cet animal est vendu ou mort avant ce jour.
  text: Pʋcɔ nɛ evemiye ɖɩnɛ ɖɩtalɩ lɛ, pɛpɛdɩ kpɩnɛ ɖɩnɛ yaa ɖɩsɩba.
  status: draft
farm.problems.notesOnly:
  fr: Cet animal est vendu ou mort. Choisissez « Note ».
  text: Pɛpɛdɩ kpɩnɛ ɖɩnɛ yaa ɖɩsɩba. Lɩzɩ « Tɔm kɩmatʋ ».
  status: draft
farm.problems.beforeSowing:
  fr: La récolte ne peut pas être avant le semis.
  text: Ŋŋpɩzɩɣ ŋkʋm pʋcɔ nɛ ŋɖuu.
  status: draft
farm.problems.afterHarvest:
  fr: Une récolte est déjà notée avant ce jour.
  text: Ŋtɛm maʋ kʋmtʋ ndʋ tɩlaɣ evemiye ɖɩnɛ yɔ.
  status: draft
farm.problems.linked:
  fr: Modifiez le travail ou l’événement d’où vient cette opération.
  text: Ñɔɔzɩ tʋmɩyɛ yaa mbʋ pɩlaba yɔ, ɖenɖe liidiye sʋʋ yaa lɩʋ kʋnɛ kɩlɩnaa yɔ.
  status: draft
farm.problems.farmFull:
  fr: Il n’y a plus de place dans « Ma ferme » ({{records}} lignes). Faites une sauvegarde, puis supprimez d’anciennes cultures.
  text: « Ma-haɖaʋ » suwa (caŋa {{records}}). Sɩɩ lɛɛzʋʋ, nɛ pʋwayɩ ŋhɩzɩ culture kɩbɩma.
  status: draft
farm.problems.overPlot:
  fr: La parcelle est plus petite. Corrigez cette surface, ou celle de la parcelle.
  text: Hayɩm tatalɩ mbʋ. Ñɔɔzɩ walanzɩ sɩnɛ, yaa hayɩm walanzɩ.
  status: draft
farm.problems.underCycle:
  fr: Une culture de cette parcelle est plus grande. Corrigez d’abord sa surface.
  text: Hayɩm pʋnɛ pɩ-taa culture nakʋyʋ kɩlɩ mbʋ. Calɩ nɛ ŋñɔɔzɩ kɩ-walanzɩ.
  status: draft
contents.plots_one:
  fr: "{{count}} parcelle"
  text: Hayɩm {{count}}
  status: draft
contents.plots_other:
  fr: "{{count}} parcelles"
  text: Hayɩm {{count}}
  status: draft
contents.cycles_one:
  fr: "{{count}} culture"
  text: Culture {{count}}
  status: draft
contents.cycles_other:
  fr: "{{count}} cultures"
  text: Culture waa {{count}}
  status: draft
contents.activities_one:
  fr: "{{count}} travail"
  text: Tʋmɩyɛ {{count}}
  status: draft
contents.activities_other:
  fr: "{{count}} travaux"
  text: Tʋma {{count}}
  status: draft
contents.sheep_one:
  fr: "{{count}} animal"
  text: Kpɩnɛ {{count}}
  status: draft
contents.sheep_other:
  fr: "{{count}} animaux"
  text: Kpɩna {{count}}
  status: draft
contents.sheepEvents_one:
  fr: "{{count}} événement"
  text: "Mbʋ pɩlaba yɔ : {{count}}"
  status: draft
contents.sheepEvents_other:
  fr: "{{count}} événements"
  text: "Mbʋ pɩlaba yɔ : {{count}}"
  status: draft
contents.transactions_one:
  fr: "{{count}} opération"
  text: "Liidiye sʋʋ yaa lɩʋ : {{count}}"
  status: draft
contents.transactions_other:
  fr: "{{count}} opérations"
  text: "Liidiye sʋʋ yaa lɩʋ : {{count}}"
  status: draft
contents.learners_one:
  fr: "{{count}} personne"
  text: Ɛyʋ {{count}}
  status: draft
contents.learners_other:
  fr: "{{count}} personnes"
  text: Ɛyaa {{count}}
  status: draft
contents.lessons_one:
  fr: "{{count}} leçon suivie"
  text: Leçon {{count}} ŋgʋ pɛkpɛlɩkaa yɔ
  status: draft
contents.lessons_other:
  fr: "{{count}} leçons suivies"
  text: Leçon waa {{count}} mba pɛkpɛlɩkaa yɔ
  status: draft
contents.saves_one:
  fr: "{{count}} partie de jeu"
  text: Aleɣya partie {{count}}
  status: draft
contents.saves_other:
  fr: "{{count}} parties de jeu"
  text: Aleɣya partie waa {{count}}
  status: draft
settings.language:
  fr: Langue
  text: Kʋnʋŋ
  status: draft
settings.draft:
  fr: Une machine a fait cette traduction. Aucune personne qui parle la langue ne l’a encore vérifiée.
  text: Machine ɖɛzɩna tɔm tʋnɛ. Ɛyʋ weyi ɛyɔɔdʋʋ kʋnʋŋ kʋnɛ yɔ, nɔɔyʋ tewilita tɩ-taa.
  status: draft
settings.erase:
  fr: Effacer les données de ma ferme
  text: Hɩzɩ ma-haɖaʋ kiheyitu
  status: draft
settings.rows.PackList.title:
  fr: Cours et jeux
  text: Kpɛlɩkʋʋ nɛ aleɣya
  status: draft
settings.rows.PackList.hint:
  fr: Télécharger, mettre à jour ou supprimer.
  text: La télécharger, kpaɣ version kɩfalʋʋ yaa hɩzɩ.
  status: draft
settings.rows.Backup.title:
  fr: Sauvegarde
  text: Lɛɛzʋʋ sɩʋ
  status: draft
settings.rows.Backup.hint:
  fr: Garder une copie de vos données, ou la reprendre.
  text: Sɩɩ ñe-kiheyitu lɛɛzʋʋ, yaa kitina-pʋ.
  status: draft
settings.rows.Learners.title:
  fr: Qui apprend ?
  text: Anɩ kpɛlɩkɩɣna ?
  status: draft
settings.rows.Learners.hint:
  fr: Chaque personne garde ses leçons et ses résultats.
  text: Paa weyi ɛwɛna e-leçon waa nɛ e-résultat waa.
  status: draft
settings.rows.ForumAccount.title:
  fr: Mon compte
  text: Mon-koozaɣ
  status: draft
settings.rows.ForumAccount.hint:
  fr: Se connecter au forum, se déconnecter, voir son code.
  text: Kpɩtɩna forum, cɛ kpɩtɩnaʋ, cɔna ño-code.
  status: draft
settings.rows.About.title:
  fr: À propos
  text: Pɩlɩɩna Nuku
  status: draft
settings.rows.About.hint:
  fr: Vie privée, sources et version.
  text: Mɛsaɣ tɛɛ tɔm, kiɖe tɛɛ takayɩsɩ nɛ version.
  status: draft
settings.storage.title:
  fr: Place utilisée
  text: Lone nɖɩ pakpaɣaa yɔ
  status: draft
settings.storage.packs:
  fr: Cours, jeux et vidéos
  text: Kpɛlɩkʋʋ, aleɣya nɛ video waa
  status: draft
settings.storage.personal:
  fr: Vos données
  text: Ñe-kiheyitu
  status: draft
settings.storage.free:
  fr: Place libre
  text: Lone nɖɩ ɖɩkazaa yɔ
  status: draft
settings.storage.failed:
  fr: La place n’a pas pu être mesurée.
  text: Patapɩzɩ pamaɣzɩ lone.
  status: draft
settings.updates_one:
  fr: "{{count}} mise à jour"
  text: Version kɩfalʋʋ {{count}}
  status: draft
settings.updates_other:
  fr: "{{count}} mises à jour"
  text: Version kɩfama {{count}}
  status: draft
backup.title:
  fr: Sauvegarde
  text: Lɛɛzʋʋ sɩʋ
  status: draft
backup.exportTitle:
  fr: Garder une copie
  text: Sɩɩ lɛɛzʋʋ
  status: draft
backup.exportMessage:
  fr: "Le fichier contient votre ferme, les leçons suivies et les jeux. Mettez-le hors du téléphone, en lieu sûr : toute personne qui l’a peut le lire."
  text: Takayaɣ taa wɛ ña-haɖaʋ, leçon waa mba ŋkpɛlɩkaa yɔ nɛ aleɣya. Sɩɩ-kɛ camɩyɛ lone lɛɛɖɛ taa, pɩtɩkɛ kaŋgalaafu taa. Paa weyi ɛwɛna-kɛ yɔ, ɛpɩzɩɣ ɛkalɩ-kɛ.
  status: draft
backup.save:
  fr: Enregistrer dans un dossier
  text: Tɔsɩ dossier taa
  status: draft
backup.share:
  fr: Envoyer le fichier
  text: Tiyina takayaɣ
  status: draft
backup.saved:
  fr: Copie enregistrée
  text: Pɔtɔsɩ lɛɛzʋʋ
  status: draft
backup.failed:
  fr: La copie n’a pas été faite. Libérez de la place ou choisissez un autre dossier.
  text: Patalabɩ lɛɛzʋʋ. La nɛ lone wɛɛ, yaa lɩzɩ dossier lɛɛkʋ.
  status: draft
backup.damaged:
  fr: Des données sont abîmées. Nuku ne peut pas en faire une copie.
  text: Kiheyitu natʋyʋ wɛɛkaa. Nuku ɛɛpɩzɩɣ ɛla tɩ-lɛɛzʋʋ.
  status: draft
backup.restoreTitle:
  fr: Reprendre une copie
  text: Kitina lɛɛzʋʋ nabʋyʋ
  status: draft
backup.restoreMessage:
  fr: Vous verrez ce qu’elle contient avant de décider.
  text: Ŋkaɣ naʋ mbʋ pɩwɛ pɩ-taa yɔ pʋcɔ nɛ ŋtisi.
  status: draft
backup.pick:
  fr: Choisir un fichier
  text: Lɩzɩ takayaɣ
  status: draft
backup.confirmTitle:
  fr: Reprendre cette copie ?
  text: Ŋsɔɔlaa se ŋkitina lɛɛzʋʋ pʋnɛ na ?
  status: draft
backup.holds:
  fr: "La copie du {{instant}} contient :"
  text: "{{instant}} lɛɛzʋʋ taa wɛ :"
  status: draft
backup.replaceWarning:
  fr: Elle remplacera la ferme, les personnes, les leçons suivies et les parties de ce téléphone.
  text: Pakaɣ hɩzʋʋ kaŋgalaafu kʋnɛ kɩ-taa haɖaʋ, ɛyaa, leçon waa mba pɛkpɛlɩkaa yɔ nɛ partie waa. Lɛɛzʋʋ kaɣ kpaɣʋ pɩ-lone.
  status: draft
backup.replace:
  fr: Tout remplacer
  text: Lɛɣzɩ pɩtɩŋa
  status: draft
backup.restored:
  fr: Vos données sont revenues
  text: Ñe-kiheyitu pɩsaa
  status: draft
backup.restoredMessage:
  fr: Retrouvez-les dans Ma ferme, Apprendre et Jeux.
  text: Cɔna-tʋ « Ma-haɖaʋ », « Kpɛlɩkɩ » nɛ « Aleɣya » taa.
  status: draft
backup.refused:
  fr: Fichier refusé
  text: Pekizi takayaɣ
  status: draft
backup.unchanged:
  fr: Rien n’a changé sur ce téléphone.
  text: Pʋyʋ tɛlɛɣzɩ kaŋgalaafu kʋnɛ kɩ-taa.
  status: draft
backup.problems.unreadable:
  fr: Le téléphone n’arrive pas à ouvrir ce fichier. Copiez-le sur le téléphone, puis réessayez.
  text: Kaŋgalaafu ɛɛpɩzɩɣ kikuli takayaɣ kanɛ. Ɖʋ kɛ-lɛɛzʋʋ kaŋgalaafu taa, nɛ ŋtasɩ maɣzʋʋ.
  status: draft
backup.problems.tooLarge:
  fr: Ce fichier dépasse {{limit}}. Une copie de Nuku est plus petite.
  text: Takayaɣ kanɛ kakɩlɩ {{limit}}. Nuku lɛɛzʋʋ ɛɛtalɩɣ mbʋ.
  status: draft
backup.problems.foreign:
  fr: Ce fichier n’est pas une copie faite par Nuku.
  text: Takayaɣ kanɛ kɛtɛkɛ lɛɛzʋʋ mbʋ Nuku laba yɔ.
  status: draft
backup.problems.newer:
  fr: Cette copie vient d’une version plus récente de Nuku. Mettez Nuku à jour.
  text: Lɛɛzʋʋ pʋnɛ pɩlɩna Nuku version kɩfalʋʋ taa. Kpaɣ Nuku version kɩfalʋʋ.
  status: draft
backup.problems.damaged:
  fr: Ce fichier est abîmé ou incomplet. Essayez une autre copie.
  text: Takayaɣ kanɛ kɛwɛɛkaa yaa kɔ-hɔɔlʋʋ fɛyɩ. Maɣzɩ lɛɛzʋʋ lɛɛbʋ.
  status: draft
backup.problems.badValue:
  fr: "Ce fichier est abîmé : il contient une date, un nombre ou un texte impossible."
  text: "Takayaɣ kanɛ kɛwɛɛkaa : ka-taa evemiye, nombre yaa tɔm natʋyʋ fɛyɩ ɖeu."
  status: draft
backup.problems.tooManyRecords:
  fr: Ce fichier a plus de lignes que « Ma ferme » ne peut en garder.
  text: Takayaɣ kanɛ ka-taa tɔm kɩlɩ ndʋ « Ma-haɖaʋ » pɩzɩɣ kɩɖɔkɩ yɔ.
  status: draft
backup.problems.orphan:
  fr: "Ce fichier est abîmé : il manque une parcelle, une culture, un animal ou une personne."
  text: "Takayaɣ kanɛ kɛwɛɛkaa : hayɩm, culture, kpɩnɛ yaa ɛyʋ nɔɔyʋ fɛyɩ."
  status: draft
backup.problems.duplicateTag:
  fr: "Ce fichier est abîmé : deux animaux du troupeau ont le même numéro."
  text: "Takayaɣ kanɛ kɛwɛɛkaa : troupeau taa kpɩna naalɛ wɛna numéro kʋɖʋmʋʋ."
  status: draft
backup.problems.wrongMoney:
  fr: "Ce fichier est abîmé : une opération ne correspond pas à son travail ou à sa vente."
  text: "Takayaɣ kanɛ kɛwɛɛkaa : liidiye sʋʋ yaa lɩʋ nakʋyʋ wɛ ndɩ nɛ kɩ-tʋmɩyɛ yaa kɩ-pɛdʋʋ."
  status: draft
backup.problems.wrongHistory:
  fr: "Ce fichier est abîmé : l’état d’un animal ou le poids d’une récolte est faux."
  text: "Takayaɣ kanɛ kɛwɛɛkaa : kpɩnɛ naɖɩyɛ wɛtʋ yaa kʋmtʋ natʋyʋ yuŋ tɩkɛ toovenim."
  status: draft
rescue.title:
  fr: Copie de secours
  text: Sɩnaʋ lɛɛzʋʋ
  status: draft
rescue.found:
  fr: Le téléphone a perdu vos données, mais Nuku en a gardé une copie.
  text: Kaŋgalaafu lesi ñe-kiheyitu, ɛlɛ Nuku sɩ tɩ-lɛɛzʋʋ.
  status: draft
rescue.open:
  fr: Voir la copie
  text: Cɔna lɛɛzʋʋ
  status: draft
rescue.heading:
  fr: Une copie a été gardée
  text: Lɛɛzʋʋ nabʋyʋ kazaa
  status: draft
rescue.message:
  fr: Elle date du {{instant}}. Reprenez-la avant de noter autre chose.
  text: Palabɩ-pʋ {{instant}}. Kitina-pʋ pʋcɔ nɛ ŋma tɔm lɛɛtʋ.
  status: draft
rescue.restore:
  fr: Reprendre la copie
  text: Kitina lɛɛzʋʋ
  status: draft
rescue.onlyDamaged:
  fr: Elle remplacera seulement les données abîmées.
  text: Pɩkaɣ lɛɣzʋʋ kiheyitu ndʋ tɩwɛɛkaa yɔ ɖeke.
  status: draft
rescue.unreadable:
  fr: Nuku n’arrive pas à la lire. Réessayez, ou reprenez un fichier dans Sauvegarde.
  text: Nuku ɛɛpɩzɩɣ ɛkalɩ-pʋ. Tasɩ maɣzʋʋ, yaa kitina takayaɣ « Lɛɛzʋʋ sɩʋ » taa.
  status: draft
rescue.discard:
  fr: Supprimer la copie
  text: Hɩzɩ lɛɛzʋʋ
  status: draft
rescue.discardTitle:
  fr: Supprimer cette copie ?
  text: Ŋsɔɔlaa se ŋhɩzɩ lɛɛzʋʋ pʋnɛ na ?
  status: draft
rescue.discardMessage:
  fr: Les données qu’elle contient seront perdues pour toujours.
  text: Kiheyitu ndʋ tɩwɛ pɩ-taa yɔ tɩkaɣ lebu tamtam.
  status: draft
erase.title:
  fr: Tout effacer
  text: Hɩzɩ pɩtɩŋa
  status: draft
erase.goes:
  fr: Ce qui sera effacé
  text: Mbʋ pakaɣ hɩzʋʋ yɔ
  status: draft
erase.progress:
  fr: Tous les progrès, résultats et records
  text: Ɛsɩndaa wobu, résultat waa nɛ record waa tɩŋa
  status: draft
erase.posts:
  fr: Les messages du forum pas encore envoyés
  text: Forum tɔm kiyekitu ndʋ petetiyita yɔ
  status: draft
erase.copy:
  fr: La copie de secours de ce téléphone
  text: Kaŋgalaafu kʋnɛ kɩ-taa sɩnaʋ lɛɛzʋʋ
  status: draft
erase.kept:
  fr: Les cours téléchargés et la langue restent.
  text: Kpɛlɩkʋʋ ŋgʋ ŋlabɩ télécharger yɔ nɛ kʋnʋŋ pakazɩɣ.
  status: draft
erase.exportFirst:
  fr: Gardez d’abord une copie
  text: Calɩ nɛ ŋsɩɩ lɛɛzʋʋ
  status: draft
erase.type:
  fr: Pour confirmer, écrivez {{word}}
  text: Se ŋcuuzi lɛ, ma {{word}}
  status: draft
erase.confirm:
  fr: Effacer pour toujours
  text: Hɩzɩ tamtam
  status: draft
erase.failed:
  fr: Vos données n’ont pas toutes été effacées. Réessayez.
  text: "Patahɩzɩ ñe-kiheyitu tɩŋa : natʋyʋ kazaa. Tasɩ maɣzʋʋ."
  status: draft
erase.done:
  fr: Vos données sont effacées
  text: Pɛtɛm hɩzʋʋ ñe-kiheyitu
  status: draft
about.title:
  fr: À propos
  text: Pɩlɩɩna Nuku
  status: draft
about.version:
  fr: Version {{version}}
  text: Version {{version}}
  status: draft
about.purpose:
  fr: Nuku veut dire « semence » en éwé. Apprenez, jouez et suivez votre ferme, même sans réseau.
  text: Éwé taa, Nuku tɔbʋʋ lɛ « ɖomaɣ ». Kpɛlɩkɩ, la aleɣya nɛ ŋtɩŋɩ ña-haɖaʋ, paa réseau ɛfɛyɩ yɔ.
  status: draft
about.privacy.title:
  fr: Vie privée
  text: Mɛsaɣ tɛɛ tɔm
  status: draft
about.privacy.text:
  fr: Votre ferme, vos leçons suivies et vos jeux restent sur ce téléphone. Seuls votre nom de forum, vos messages et leurs photos sont envoyés, par une connexion chiffrée. Pour changer de téléphone, faites une sauvegarde.
  text: Ña-haɖaʋ, leçon waa mba ŋkpɛlɩkaa yɔ nɛ ña-aleɣya kazɩɣ kaŋgalaafu kʋnɛ kɩ-taa. Ño-forum hɩɖɛ, ñɔ-tɔm kiyekitu nɛ ti-foto waa ɖeke petiyiɣna, nɛ connexion chiffrée. Se ŋlɛɣzɩ kaŋgalaafu lɛ, sɩɩ lɛɛzʋʋ.
  status: draft
about.content.title:
  fr: Contenu à vérifier
  text: Pɩwɛɛ se pewili tɔm taa
  status: draft
about.content.text:
  fr: Une machine a rédigé les leçons et les traductions. Aucun agronome et aucune personne de langue éwé ou kabyè ne les a encore vérifiées. En cas de doute, demandez à votre conseiller agricole.
  text: Machine mana leçon waa nɛ kɩɖɛzɩ tɔm. Agronome nɔɔyʋ tewilita pɩ-taa. Ɛyʋ weyi ɛyɔɔdʋʋ Éwé yaa Kabɩyɛ yɔ, nɔɔyʋ tewilita pɩ-taa ɖɔɖɔ. Yee ŋŋsɩŋ camɩyɛ yɔ, pɔzɩ ña-haɖaʋ lɔŋ tasɩyʋ.
  status: draft
about.voice.title:
  fr: Voix
  text: Nɔɔ
  status: draft
about.voice.text:
  fr: La voix de synthèse est fabriquée par une machine. Elle peut mal dire certains mots.
  text: Machine lakɩna nɔɔ kanɛ. Kapɩzɩɣ keyiɣdi tɔm pee naayɛ yɔɔdʋʋ taa.
  status: draft
about.sources.title:
  fr: Sources
  text: Kiɖe tɛɛ takayɩsɩ
  status: draft
about.sources.text:
  fr: Les leçons s’appuient notamment sur des documents de ces organismes. Ils n’ont pas relu Nuku.
  text: Leçon waa taa tɔm natʋyʋ lɩna agbaa anɛ a-takayɩsɩ taa. Agbaa anɛ atewili Nuku taa.
  status: draft
about.languages.title:
  fr: Éwé et kabyè
  text: Éwé nɛ Kabɩyɛ
  status: draft
about.languages.text:
  fr: Le vocabulaire vient de ces travaux et de leurs contributeurs.
  text: Tɔm pee lɩna tʋma anɛ nɛ mba palabɩ-yɛ yɔ pɔ-cɔlɔ.
  status: draft
about.software.title:
  fr: Logiciels libres
  text: Logiciel waa mba pɛwɛ faaa yɔ
  status: draft
about.software.text:
  fr: La voix, les lettres, les icônes et le lecteur de documents viennent de ces projets.
  text: Nɔɔ, masɩ, kɩlɛmɩŋ cikpeŋ nɛ takayɩsɩ kalʋʋ wonuu lɩna tʋma anɛ a-taa.
  status: draft
games.offerTitle:
  fr: Trois jeux pour apprendre le métier
  text: Aleɣya naadozo se ŋkpɛlɩkɩ tʋmɩyɛ
  status: draft
games.offerMessage:
  fr: Téléchargez-les une fois. Jouez ensuite sans réseau.
  text: La télécharger tam kʋɖʋm. Pʋwayɩ lɛ, la aleɣya paa réseau ɛfɛyɩ yɔ.
  status: draft
games.packDamagedTitle:
  fr: Les jeux ne s’ouvrent pas
  text: Paapɩzɩɣ pokuli aleɣya
  status: draft
games.player:
  fr: C’est {{name}} qui joue.
  text: "{{name}} lakɩna aleɣya."
  status: draft
games.best:
  fr: "Record : {{score}}"
  text: "Record : {{score}}"
  status: draft
games.noBest:
  fr: Pas encore de record
  text: Record fɛyɩ lɛɛlɛɛyɔ
  status: draft
games.isBest:
  fr: C’est votre record !
  text: Ñe-record lɛ !
  status: draft
games.points_one:
  fr: "{{count}} point"
  text: Kpaɣɖɛ {{count}}
  status: draft
games.points_other:
  fr: "{{count}} points"
  text: Kpaɣla {{count}}
  status: draft
games.score:
  fr: Votre score
  text: Ño-score
  status: draft
games.seeScore:
  fr: Voir mon score
  text: Cɔna mo-score
  status: draft
games.finish:
  fr: Terminer
  text: Tɛzɩ
  status: draft
games.stars:
  fr: "Étoiles : {{stars}} sur {{total}}"
  text: "Tɩɩnzɩ : {{stars}}/{{total}}"
  status: draft
games.turnNotSaved:
  fr: Ce tour n’est pas joué
  text: Patalabɩ tour kʋnɛ
  status: draft
games.slots.title:
  fr: Vos parties
  text: Ña-partie waa
  status: draft
games.slots.name:
  fr: Partie {{slot}}
  text: Partie {{slot}}
  status: draft
games.slots.empty:
  fr: Libre
  text: Partie fɛyɩ
  status: draft
games.slots.over:
  fr: Terminée
  text: Pɩtɛma
  status: draft
games.slots.start:
  fr: Nouvelle partie
  text: Partie kɩfalʋʋ
  status: draft
games.slots.restart:
  fr: Rejouer
  text: Tasɩ paɣzʋʋ
  status: draft
games.slots.savedOn:
  fr: Enregistrée le {{date}}
  text: Pɔtɔsɩ {{date}} wiye
  status: draft
games.slots.autosave:
  fr: La partie s’enregistre toute seule à chaque tour.
  text: Nuku maɣmaɣ tɔsʋʋ partie paa tour ŋgʋ.
  status: draft
games.slots.overwriteTitle:
  fr: Effacer la partie {{slot}} ?
  text: Ŋsɔɔlaa se ŋhɩzɩ partie {{slot}} na ?
  status: draft
games.slots.overwriteMessage:
  fr: Une nouvelle partie prend sa place. Votre record est gardé.
  text: Partie kɩfalʋʋ kaɣ kpaɣʋ ki-lone. Ñe-record kazɩɣ.
  status: draft
games.slots.overwrite:
  fr: Effacer et rejouer
  text: Hɩzɩ nɛ ŋtasɩ paɣzʋʋ
  status: draft
games.slots.damagedTitle:
  fr: Cette partie est abîmée
  text: Partie kʋnɛ kɩwɛɛkaa
  status: draft
games.slots.damaged:
  fr: Elle ne peut pas s’ouvrir. Vous pouvez rejouer. Votre record est gardé.
  text: Paapɩzɩɣ pokuli-kʋ. Ŋpɩzɩɣ ŋtasɩ-kʋ paɣzʋʋ. Ñe-record kazɩɣ.
  status: draft
games.season.number:
  fr: Saison {{number}} sur {{total}}
  text: Haɖaʋ alɩwaatʋ {{number}}/{{total}}
  status: draft
games.season.chooseCrop:
  fr: Que semez-vous ?
  text: Ɛbɛ ŋɖuu ?
  status: draft
games.season.perKilo:
  fr: "{{price}} le kilo"
  text: "{{price}} kilo kʋɖʋm"
  status: draft
games.season.perHectare:
  fr: "Coût : {{cost}} par hectare"
  text: "Hɛyʋʋ : {{cost}} hectare kʋɖʋm"
  status: draft
games.season.risky:
  fr: Risqué avec cette météo
  text: Ɛjaɖɛ yɔɔ wɛtʋ tʋnɛ tɩpɩzɩɣ tɩwɛɛkɩ-pʋ
  status: draft
games.season.field:
  fr: "{{crop}}, {{area}}"
  text: "{{crop}}, {{area}}"
  status: draft
games.season.effect:
  fr: Effet sur la récolte
  text: Mbʋ pɩlakɩ kʋmtʋ yɔɔ yɔ
  status: draft
games.season.noEffect:
  fr: Aucun
  text: Pʋyʋ fɛyɩ
  status: draft
games.season.harvest:
  fr: Récolter
  text: Kʋm
  status: draft
games.season.sold:
  fr: "{{weight}} à {{price}} le kilo"
  text: "{{weight}}, kilo kʋɖʋm {{price}}"
  status: draft
games.season.next:
  fr: Saison suivante
  text: Haɖaʋ alɩwaatʋ kɩtɩŋɩtʋ
  status: draft
games.lines.sales:
  fr: Vente
  text: Pɛdʋʋ
  status: draft
games.lines.seed:
  fr: Semence
  text: Ɖomaɣ
  status: draft
games.lines.fertiliser:
  fr: Engrais
  text: Anaasayɩ huɖe
  status: draft
games.lines.tillage:
  fr: Labour
  text: Tɛtʋ cɔzʋʋ
  status: draft
games.lines.labour:
  fr: Travail
  text: Tʋmɩyɛ
  status: draft
games.lines.other:
  fr: Autres frais
  text: Hɛyʋʋ lɛɛbʋ
  status: draft
games.lines.share:
  fr: Part d’entrée
  text: Ɛgbɛyɛ taa sʋʋ hɛyʋʋ
  status: draft
games.lines.dues:
  fr: Cotisation
  text: Koobu hɛyʋʋ
  status: draft
games.lines.commission:
  fr: Frais de vente
  text: Pɛdʋʋ yɔɔ hɛyʋʋ
  status: draft
games.lines.net:
  fr: Résultat
  text: Kɛzɛɣa yaa lesuu
  status: draft
games.lines.profit:
  fr: Bénéfice
  text: Kɛzɛɣa
  status: draft
games.lines.loss:
  fr: Perte
  text: Lesuu
  status: draft
games.simulation.title:
  fr: Simulation
  text: Haɖaʋ aleɣya
  status: draft
games.simulation.cash:
  fr: En caisse
  text: Liidiye nɖɩ ŋwɛna yɔ
  status: draft
games.simulation.goal:
  fr: Finissez avec {{amount}} pour gagner la prochaine étoile.
  text: Tɛzɩ nɛ {{amount}}, nɛ ŋhiɣ tɩɩŋa kɩtɩŋaɣ.
  status: draft
games.simulation.sameCrop:
  fr: "Même culture : coût {{percent}}"
  text: "Culture kʋɖʋmʋʋ ŋgʋ : hɛyʋʋ {{percent}}"
  status: draft
games.simulation.afterLegume:
  fr: "Sol nourri : coût {{percent}}"
  text: "Tɛtʋ hiɣ tɔɔnaɣ : hɛyʋʋ {{percent}}"
  status: draft
games.simulation.priceChange:
  fr: Prix {{percent}}
  text: Liidiye {{percent}}
  status: draft
games.simulation.tooDear:
  fr: Pas assez d’argent
  text: Liidiye tatalɩ
  status: draft
games.simulation.changeCrop:
  fr: Changer
  text: Lɛɣzɩ
  status: draft
games.simulation.area:
  fr: Quelle surface ?
  text: Hayɩm walanzɩ ɛzɩma ?
  status: draft
games.simulation.inputs:
  fr: Quels soins pour le champ ?
  text: Ɛzɩma ŋkaɣ cɔnʋʋ hayɩm yɔɔ ?
  status: draft
games.simulation.cost:
  fr: Coût du champ
  text: Hayɩm yɔɔ hɛyʋʋ
  status: draft
games.simulation.expected:
  fr: "Vente par temps normal : {{amount}}"
  text: "Pɛdʋʋ, yee ɛjaɖɛ yɔɔ wɛtʋ ɛwɛ normal yɔ : {{amount}}"
  status: draft
games.simulation.left:
  fr: Il restera
  text: Pɩkaɣ kazʋʋ
  status: draft
games.simulation.lacking:
  fr: Il manque
  text: Mbʋ pɩfɛyɩ yɔ
  status: draft
games.simulation.livingNote:
  fr: La famille dépense {{amount}} après chaque récolte.
  text: Hɔʋ hɛyɩɣ {{amount}} paa kʋmtʋ ndʋ tɩ-wayɩ.
  status: draft
games.simulation.chooseInputs:
  fr: Choisissez les soins.
  text: Lɩzɩ hayɩm yɔɔ cɔnʋʋ.
  status: draft
games.simulation.sow:
  fr: Semer
  text: Ɖuu ɖomaɣ
  status: draft
games.simulation.profit:
  fr: Bénéfice du champ
  text: Hayɩm yɔɔ kɛzɛɣa
  status: draft
games.simulation.loss:
  fr: Perte du champ
  text: Hayɩm yɔɔ lesuu
  status: draft
games.simulation.baseYield:
  fr: Récolte de base
  text: Kiɖe tɛɛ kʋmtʋ
  status: draft
games.simulation.weatherFactor:
  fr: Météo
  text: Ɛjaɖɛ yɔɔ wɛtʋ
  status: draft
games.simulation.inputFactor:
  fr: Soins
  text: Hayɩm yɔɔ cɔnʋʋ
  status: draft
games.simulation.yield:
  fr: Récolté
  text: Pɛtɛm kʋm
  status: draft
games.simulation.price:
  fr: Prix du kilo
  text: Kilo kʋɖʋm liidiye
  status: draft
games.simulation.before:
  fr: Avant de semer
  text: Pʋcɔ nɛ ŋɖuu
  status: draft
games.simulation.living:
  fr: Famille
  text: Hɔʋ
  status: draft
games.simulation.history:
  fr: La caisse, saison par saison
  text: Ñe-liidiye, paa haɖaʋ alɩwaatʋ ndʋ
  status: draft
games.simulation.historyLabel:
  fr: "Caisse au départ, puis après chaque saison : {{amounts}}"
  text: "Ñe-liidiye kiɖe tɛɛ, nɛ paa haɖaʋ alɩwaatʋ ndʋ tɩ-wayɩ : {{amounts}}"
  status: draft
games.simulation.habit:
  fr: "{{title}} : {{kept}}/{{total}}"
  text: "{{title}} : {{kept}}/{{total}}"
  status: draft
games.cooperative.title:
  fr: Coopérative
  text: Ɛgbɛyɛ
  status: draft
games.cooperative.alone:
  fr: Seul
  text: Ñe-ɖeke
  status: draft
games.cooperative.member:
  fr: Membre
  text: Koobu
  status: draft
games.cooperative.area:
  fr: "Votre champ : {{area}}"
  text: "Ña-hayɩm : {{area}}"
  status: draft
games.cooperative.role:
  fr: Votre rôle
  text: Ña-tʋmɩyɛ
  status: draft
games.cooperative.join:
  fr: Rejouer en coopérative
  text: Tasɩ labʋ ɛgbɛyɛ taa
  status: draft
games.cooperative.sameSeason:
  fr: Même champ, même météo, même récolte. Cette fois, vous êtes membre.
  text: Hayɩm, ɛjaɖɛ yɔɔ wɛtʋ nɛ kʋmtʋ kɛ kʋɖʋm. Lɛɛlɛɛyɔ, ŋkɛ ɛgbɛyɛ koobu.
  status: draft
games.cooperative.terms:
  fr: Les règles du groupe
  text: Ɛgbɛyɛ paɣtʋ
  status: draft
games.cooperative.bonus:
  fr: "Prix de vente : {{percent}}"
  text: "Pɛdʋʋ liidiye : {{percent}}"
  status: draft
games.cooperative.saving:
  fr: "Achats en groupe : {{percent}}"
  text: "Yabʋ ɛgbɛyɛ taa : {{percent}}"
  status: draft
games.cooperative.share:
  fr: "Part d’entrée, une seule fois : {{amount}}"
  text: "Ɛgbɛyɛ taa sʋʋ hɛyʋʋ, tam kʋɖʋm ɖeke : {{amount}}"
  status: draft
games.cooperative.dues:
  fr: "Cotisation : {{amount}}"
  text: "Koobu hɛyʋʋ : {{amount}}"
  status: draft
games.cooperative.commission:
  fr: "Frais de vente : {{percent}}"
  text: "Pɛdʋʋ yɔɔ hɛyʋʋ : {{percent}}"
  status: draft
games.cooperative.compare:
  fr: Comparer
  text: Maɣzɩna
  status: draft
games.cooperative.gain:
  fr: La coopérative vous rapporte {{amount}} de plus.
  text: Ɛgbɛyɛ sɔzʋʋ {{amount}} ñe-liidiye yɔɔ.
  status: draft
games.cooperative.loss:
  fr: La coopérative vous laisse {{amount}} de moins.
  text: Ɛgbɛyɛ pasɩɣ {{amount}} ñe-liidiye taa.
  status: draft
games.cooperative.lines:
  fr: Ligne par ligne, en francs
  text: Paa caŋa ŋga (francs)
  status: draft
games.cooperative.lineLabel:
  fr: "{{line}} : seul {{alone}}, membre {{member}}"
  text: "{{line}} : ñe-ɖeke {{alone}}, koobu {{member}}"
  status: draft
games.cooperative.total:
  fr: Toutes vos saisons
  text: Ña-haɖaʋ alɩwaatʋ tɩŋa
  status: draft
games.accounting.title:
  fr: Comptes
  text: Liidiye kalʋʋ
  status: draft
games.accounting.level:
  fr: Niveau {{number}}
  text: Niveau {{number}}
  status: draft
games.accounting.passedCount:
  fr: "Niveaux réussis : {{passed}} sur {{total}}"
  text: "Niveau waa mba ŋwaba yɔ : {{passed}}/{{total}}"
  status: draft
games.accounting.passMark:
  fr: Il faut {{percent}} de bonnes réponses pour réussir.
  text: Pɩwɛɛ se ŋhiɣ cosuu kɩbam {{percent}} pʋcɔ nɛ ŋwa.
  status: draft
games.accounting.passed:
  fr: Réussi
  text: Ŋwaba
  status: draft
games.accounting.notPassed:
  fr: À refaire
  text: Pɩwɛɛ se ŋtasɩ labʋ
  status: draft
games.accounting.bestPercent:
  fr: "Meilleur résultat : {{percent}}"
  text: "Résultat ŋgʋ kɩkɩlaa yɔ : {{percent}}"
  status: draft
games.accounting.question:
  fr: Question {{number}} sur {{total}}
  text: Tɔm pɔsɩtʋ {{number}}/{{total}}
  status: draft
games.accounting.sortPrompt:
  fr: Où va cette ligne ?
  text: Le caŋa kanɛ kowoki ?
  status: draft
games.accounting.kinds.income:
  fr: Recette
  text: Liidiye sʋʋ
  status: draft
games.accounting.kinds.expense:
  fr: Dépense
  text: Liidiye lɩʋ
  status: draft
games.accounting.kinds.neither:
  fr: Ni l’un ni l’autre
  text: Pɩtɩkɛ pɩ-taa nabʋyʋ
  status: draft
games.accounting.isKind.income:
  fr: C’est une recette.
  text: Pɩkɛ liidiye sʋʋ.
  status: draft
games.accounting.isKind.expense:
  fr: C’est une dépense.
  text: Pɩkɛ liidiye lɩʋ.
  status: draft
games.accounting.isKind.neither:
  fr: Ce n’est ni une recette ni une dépense.
  text: Pɩtɩkɛ liidiye sʋʋ, pɩtɩkɛ liidiye lɩʋ ɖɔɖɔ.
  status: draft
games.accounting.totals.income:
  fr: Total des recettes
  text: Liidiye sʋʋ tɩŋa
  status: draft
games.accounting.totals.expense:
  fr: Total des dépenses
  text: Liidiye lɩʋ tɩŋa
  status: draft
games.accounting.totals.net:
  fr: Résultat
  text: Kɛzɛɣa yaa lesuu
  status: draft
games.accounting.sign:
  fr: Bénéfice ou perte ?
  text: Kɛzɛɣa yaa lesuu ?
  status: draft
games.accounting.statement:
  fr: Compte de résultat
  text: Liidiye sʋʋ nɛ lɩʋ takayaɣ
  status: draft
games.accounting.sum:
  fr: Combien en tout, en francs ?
  text: Pɩtɩŋa kɛ francs ɛzɩma ?
  status: draft
games.accounting.difference:
  fr: De combien, en francs ?
  text: Francs ɛzɩma ?
  status: draft
games.accounting.needAmount:
  fr: Écrivez un nombre entier, comme 15 000.
  text: Ma nombre ŋgʋ kɩfɛyɩna virgule yɔ, ɛzɩ 15 000.
  status: draft
games.accounting.needSign:
  fr: "Choisissez d’abord : bénéfice ou perte."
  text: "Calɩ nɛ ŋlɩzɩ : kɛzɛɣa yaa lesuu."
  status: draft
games.accounting.check:
  fr: Valider
  text: Cuuzi
  status: draft
games.accounting.right:
  fr: Bonne réponse !
  text: Cosuu kɩbam !
  status: draft
games.accounting.wrong:
  fr: Ce n’est pas ça.
  text: Pɩtɩkɛ mbʋ.
  status: draft
games.accounting.given:
  fr: Votre réponse
  text: Ño-cosuu
  status: draft
games.accounting.solution:
  fr: Le bon compte
  text: Kalʋʋ kɩbam
  status: draft
games.accounting.rightAnswers:
  fr: Bonnes réponses
  text: Cosuu kɩbam ñʋʋ
  status: draft
games.accounting.rightCount:
  fr: "Bonnes réponses : {{right}} sur {{total}}"
  text: "Cosuu kɩbam : {{right}}/{{total}}"
  status: draft
games.accounting.leave:
  fr: Changer de niveau
  text: Lɛɣzɩ niveau
  status: draft
games.accounting.leaveMessage:
  fr: Les réponses de cet essai seront perdues. Votre meilleur résultat est gardé.
  text: Mbʋ ŋcosaa lɛɛlɛɛyɔ yɔ pɩkaɣ lebu. Ñe-résultat ŋgʋ kɩkɩlaa yɔ kɩkazɩɣ.
  status: draft
games.accounting.again:
  fr: Refaire
  text: Tasɩ labʋ
  status: draft
games.accounting.levels:
  fr: Voir les niveaux
  text: Cɔna niveau waa
  status: draft
forum.advisor:
  fr: Conseiller
  text: Lɔŋ tasɩyʋ
  status: draft
forum.producer:
  fr: Producteur
  text: Haɖʋ
  status: draft
forum.send:
  fr: Envoyer
  text: Tiyina
  status: draft
forum.category.label:
  fr: Thème
  text: Tɔm pɩlɩʋ
  status: draft
forum.category.all:
  fr: Tous les thèmes
  text: Tɔm pɩlɩŋ tɩŋa
  status: draft
forum.category.crops:
  fr: Cultures
  text: Culture waa
  status: draft
forum.category.livestock:
  fr: Élevage
  text: Kpɩna yɔɔ cɔnʋʋ
  status: draft
forum.category.finance:
  fr: Finances
  text: Liidiye
  status: draft
forum.category.other:
  fr: Autre
  text: Lɛɛbʋ
  status: draft
forum.filter.open:
  fr: Filtrer
  text: Catʋʋ
  status: draft
forum.filter.label:
  fr: Sujets
  text: Tɔm ndɩ ndɩ
  status: draft
forum.filter.all:
  fr: Tous les sujets
  text: Tɔm tɩŋa
  status: draft
forum.filter.unanswered:
  fr: Sans réponse
  text: Cosuu fɛyɩ
  status: draft
forum.filter.mine:
  fr: Mes sujets
  text: Mɔn-tɔm
  status: draft
forum.filter.apply:
  fr: Voir les sujets
  text: Cɔna tɔm
  status: draft
forum.invalid.displayName:
  fr: Écrivez un nom de {{min}} à {{max}} caractères.
  text: "Ma hɩɖɛ : masɩ {{min}} nɛ piwolo {{max}}."
  status: draft
forum.invalid.category:
  fr: Choisissez un thème.
  text: Lɩzɩ tɔm pɩlɩʋ.
  status: draft
forum.invalid.title:
  fr: Écrivez un titre de {{min}} à {{max}} caractères.
  text: "Ma tɔm hɩɖɛ : masɩ {{min}} nɛ piwolo {{max}}."
  status: draft
forum.invalid.body:
  fr: Écrivez un message de {{min}} à {{max}} caractères.
  text: "Ma tɔm kiyekitu : masɩ {{min}} nɛ piwolo {{max}}."
  status: draft
forum.trouble.offline:
  fr: Sans réseau, vous voyez seulement ce qui est déjà sur le téléphone.
  text: Yee réseau ɛfɛyɩ yɔ, mbʋ pɩwɛ kaŋgalaafu taa yɔ ɖeke ŋnaɣ.
  status: draft
forum.trouble.connection:
  fr: Le serveur ne répond pas. Vérifiez le réseau et votre crédit.
  text: Serveur eecosuu. Cɔna réseau nɛ ñe-crédit.
  status: draft
forum.trouble.busy:
  fr: Trop de demandes pour le moment. Réessayez dans une heure.
  text: Pɔzʋʋ kɩlɩ ɖɔʋ lɛɛlɛɛyɔ. Tasɩ maɣzʋʋ ñɩɣyʋʋ kʋɖʋmʋʋ wayɩ.
  status: draft
forum.trouble.session:
  fr: Votre compte ne s’ouvre pas. Si cela dure plusieurs jours, déconnectez-vous dans « Mon compte ».
  text: Paapɩzɩɣ pokuli ño-koozaɣ. Yee pɩwɛ mbʋ kɩyakɩŋ sakɩyɛ yɔ, cɛ kpɩtɩnaʋ « Mon-koozaɣ » taa.
  status: draft
forum.trouble.gone:
  fr: Ce sujet a été masqué.
  text: Pohuuzi tɔm tʋnɛ.
  status: draft
forum.trouble.refused:
  fr: Le serveur a refusé ce texte ou cette photo. Modifiez-les, puis réessayez.
  text: Serveur kizi tɔm tʋnɛ yaa foto kʋnɛ. Ñɔɔzɩ-pʋ, nɛ ŋtasɩ maɣzʋʋ.
  status: draft
forum.trouble.photo:
  fr: La photo n’est plus sur le téléphone. Modifiez le message pour la retirer.
  text: Foto tatasɩ wɛʋ kaŋgalaafu taa. Ñɔɔzɩ tɔm kiyekitu nɛ ŋhɩzɩ foto.
  status: draft
forum.list.search:
  fr: Chercher un sujet
  text: Ñɩnɩ tɔm natʋyʋ
  status: draft
forum.list.replies_one:
  fr: "{{count}} réponse"
  text: Cosuu {{count}}
  status: draft
forum.list.replies_other:
  fr: "{{count}} réponses"
  text: Cosuu {{count}}
  status: draft
forum.list.more:
  fr: Voir la suite
  text: Cɔna lɛɛtʋ
  status: draft
forum.list.refresh:
  fr: Actualiser
  text: Pɩsɩna sɔnɔ yɔɔ
  status: draft
forum.list.emptyTitle:
  fr: Aucun sujet
  text: Tɔm natʋyʋ fɛyɩ
  status: draft
forum.list.emptyMessage:
  fr: Posez une question aux producteurs et aux conseillers.
  text: Pɔzɩ haɖaa nɛ lɔŋ tasɩyaa tɔm.
  status: draft
forum.list.addFirst:
  fr: Ajouter le premier sujet
  text: Sɔzɩ kajalaɣ tɔm
  status: draft
forum.list.noMatchMessage:
  fr: Essayez d’autres mots ou un autre filtre, ou posez votre question.
  text: Maɣzɩ tɔm pee lɛɛna yaa catʋʋ lɛɛbʋ, yaa pɔzɩ ñɔ-tɔm.
  status: draft
forum.list.draft:
  fr: Vous avez commencé un sujet.
  text: Ŋpaɣzɩ tɔm natʋyʋ maʋ.
  status: draft
forum.topic.title:
  fr: Sujet
  text: Tɔm
  status: draft
forum.topic.reply:
  fr: Votre réponse
  text: Ño-cosuu
  status: draft
forum.topic.goneTitle:
  fr: Sujet masqué
  text: Pohuuzi tɔm
  status: draft
forum.topic.goneMessage:
  fr: Ce sujet a été signalé. Il n’est plus affiché.
  text: Palabɩ signaler tɔm tʋnɛ. Paatasɩɣ-tʋ wɩlʋʋ.
  status: draft
forum.topic.edited:
  fr: Modifié
  text: Pɔñɔɔzaa
  status: draft
forum.report.action:
  fr: Signaler
  text: Signaler
  status: draft
forum.report.title:
  fr: Signaler ce message ?
  text: Ŋsɔɔlaa se ŋla signaler tɔm kiyekitu tʋnɛ na ?
  status: draft
forum.report.message:
  fr: Signalez une insulte, une arnaque ou un conseil dangereux. Vous ne verrez plus ce message.
  text: La signaler insulte, arnaque yaa lɔŋ tasʋʋ mbʋ pɩpɩzɩɣ pɩkɔna kaɖɛ yɔ. Ŋŋtasɩɣ naʋ tɔm kiyekitu tʋnɛ.
  status: draft
forum.report.advisorMessage:
  fr: "Vous êtes conseiller : ce message sera masqué pour tout le monde."
  text: "Ŋkɛ lɔŋ tasɩyʋ : nɔɔyʋ ɛɛkaɣ tasʋʋ naʋ tɔm kiyekitu tʋnɛ."
  status: draft
forum.sync.queued:
  fr: En attente
  text: Pɩɖaŋɩɣ
  status: draft
forum.sync.sent:
  fr: Envoyé
  text: Petiyaa
  status: draft
forum.sync.failed:
  fr: Non envoyé
  text: Petetiyi
  status: draft
forum.sync.waiting:
  fr: Il partira quand le réseau reviendra.
  text: Réseau pɩsaa lɛ, tɩkaɣ ɖɛʋ.
  status: draft
forum.sync.resend:
  fr: Renvoyer
  text: Tasɩ tiyuu
  status: draft
forum.sync.discardTitle:
  fr: Supprimer ce message ?
  text: Ŋsɔɔlaa se ŋhɩzɩ tɔm kiyekitu tʋnɛ na ?
  status: draft
forum.compose.title:
  fr: Nouveau sujet
  text: Tɔm kɩfatʋ
  status: draft
forum.compose.titleLabel:
  fr: Titre
  text: Tɔm hɩɖɛ
  status: draft
forum.compose.titleHint:
  fr: Votre question en quelques mots.
  text: Ñɔ-tɔm pɔsɩtʋ, tɔm pee pazɩ taa.
  status: draft
forum.compose.bodyLabel:
  fr: Message
  text: Tɔm kiyekitu
  status: draft
forum.compose.bodyHint:
  fr: Tous les membres du forum pourront le lire.
  text: Forum koobiya tɩŋa kaɣ pɩzʋʋ pakalɩ-tʋ.
  status: draft
forum.photo.label:
  fr: Photo (facultatif)
  text: Foto (pɩfɛyɩ kɩjɛyʋʋ)
  status: draft
forum.photo.camera:
  fr: Prendre une photo
  text: La foto kɩfalʋʋ
  status: draft
forum.photo.gallery:
  fr: Choisir une photo
  text: Lɩzɩ foto kaŋgalaafu taa
  status: draft
forum.photo.remove:
  fr: Retirer la photo
  text: Hɩzɩ foto
  status: draft
forum.photo.alt:
  fr: Photo jointe au message
  text: Tɔm kiyekitu foto
  status: draft
forum.photo.show:
  fr: Voir la photo ({{size}})
  text: Cɔna foto ({{size}})
  status: draft
forum.photo.refused:
  fr: Nuku n’a pas accès à l’appareil photo. Vous pouvez envoyer le texte seul.
  text: Nuku fɛyɩna waɖɛ se ekuli appareil photo. Ŋpɩzɩɣ ŋtiyina tɔm ɖeke.
  status: draft
forum.photo.failed:
  fr: La photo n’a pas pu être ajoutée. Réessayez, ou envoyez le texte seul.
  text: Patapɩzɩ pɔsɔzɩ foto. Tasɩ maɣzʋʋ, yaa tiyina tɔm ɖeke.
  status: draft
forum.photo.unreachable:
  fr: La photo ne s’ouvre pas. Vérifiez le réseau.
  text: Paapɩzɩɣ pokuli foto. Cɔna réseau.
  status: draft
forum.account.title:
  fr: Mon compte
  text: Mon-koozaɣ
  status: draft
forum.account.welcome:
  fr: Entrez sur le forum
  text: Sʋʋ forum taa
  status: draft
forum.account.intro:
  fr: Échangez avec des producteurs et des conseillers. Un nom suffit.
  text: Yɔɔdɩ nɛ haɖaa nɛ lɔŋ tasɩyaa. Hɩɖɛ ɖeke pɩpɔzʋʋ.
  status: draft
forum.account.name:
  fr: Votre nom
  text: Ña-hɩɖɛ
  status: draft
forum.account.nameHint:
  fr: Tous les membres verront ce nom.
  text: Koobiya tɩŋa kaɣ naʋ hɩɖɛ ɖɩnɛ.
  status: draft
forum.account.private:
  fr: Les données de votre ferme restent sur votre téléphone.
  text: Ña-haɖaʋ kiheyitu kazɩɣ ña-kaŋgalaafu taa.
  status: draft
forum.account.signIn:
  fr: Se connecter
  text: Kpɩtɩna
  status: draft
forum.account.offline:
  fr: Allumez les données mobiles ou le Wi-Fi pour vous connecter.
  text: Kuli données mobiles yaa Wi-Fi, nɛ ŋkpɩtɩna.
  status: draft
forum.account.code:
  fr: Code de membre
  text: Koobu code
  status: draft
forum.account.codeHint:
  fr: Vous êtes conseiller agricole ? Donnez ce code à l’équipe du forum pour recevoir votre badge.
  text: Ŋkɛ haɖaʋ lɔŋ tasɩyʋ na ? Ha forum tʋmlaɖaa code kʋnɛ, nɛ ŋmʋ ña-badge.
  status: draft
forum.account.signOut:
  fr: Se déconnecter
  text: Cɛ kpɩtɩnaʋ
  status: draft
forum.account.signOutTitle:
  fr: Quitter ce compte pour toujours ?
  text: Ŋsɔɔlaa se ŋyele koozaɣ kanɛ tamtam na ?
  status: draft
forum.account.signOutMessage:
  fr: "Ce compte n’a pas de mot de passe : vous ne pourrez pas le retrouver. Vos messages envoyés restent sur le forum."
  text: "Koozaɣ kanɛ kɛfɛyɩna tɔmbiye kɩtʋlɩyɛ : ŋŋpɩzɩɣ ŋtasɩ-kɛ hiɣu. Tɔm kiyekitu ndʋ ŋtiyaa yɔ tɩkazɩɣ forum taa."
  status: draft
forum.account.unsent_one:
  fr: "{{count}} message non envoyé sera perdu."
  text: Tɔm kiyekitu {{count}} ndʋ petetiyi yɔ tɩkaɣ lebu.
  status: draft
forum.account.unsent_other:
  fr: "{{count}} messages non envoyés seront perdus."
  text: Tɔm kiyekitu {{count}} ndʋ petetiyi yɔ tɩkaɣ lebu.
  status: draft
library.theme:
  fr: Thème
  text: Tɔm pɩlɩʋ
  status: draft
library.kept:
  fr: Téléchargés
  text: Kaŋgalaafu taa ñɩmbʋ
  status: draft
library.otherTheme:
  fr: Autres thèmes
  text: Tɔm pɩlɩŋ lɛɛŋ
  status: draft
library.type.pdf:
  fr: Document
  text: Takayaɣ
  status: draft
library.type.video:
  fr: Vidéo
  text: Video
  status: draft
library.open.pdf:
  fr: Lire
  text: Kalɩ
  status: draft
library.open.video:
  fr: Regarder
  text: Cɔna
  status: draft
library.pages_one:
  fr: Document de {{count}} page
  text: "Takayaɣ : takayɩhayʋʋ {{count}}"
  status: draft
library.pages_other:
  fr: Document de {{count}} pages
  text: "Takayaɣ : takayɩhatʋ {{count}}"
  status: draft
library.minutes_one:
  fr: Vidéo de {{count}} minute
  text: "Video : cɛcɛyaɣ {{count}}"
  status: draft
library.minutes_other:
  fr: Vidéo de {{count}} minutes
  text: "Video : cɛcɛsɩ {{count}}"
  status: draft
library.nothingKeptTitle:
  fr: Rien sur le téléphone
  text: Pʋyʋ fɛyɩ kaŋgalaafu taa
  status: draft
library.nothingKeptMessage:
  fr: Téléchargez un document ou une vidéo. Ouvrez-les ensuite sans réseau.
  text: La télécharger takayaɣ yaa video. Pʋwayɩ lɛ, kuli-pʋ paa réseau ɛfɛyɩ yɔ.
  status: draft
library.browse:
  fr: Voir la liste
  text: Cɔna lolaɣ
  status: draft
library.page:
  fr: Page {{page}} sur {{total}}
  text: Takayɩhayʋʋ {{page}}/{{total}}
  status: draft
library.previousPage:
  fr: Page précédente
  text: Wayɩ takayɩhayʋʋ
  status: draft
library.nextPage:
  fr: Page suivante
  text: Takayɩhayʋʋ kɩtɩŋʋʋ
  status: draft
library.zoomIn:
  fr: Agrandir
  text: Walasɩ
  status: draft
library.zoomOut:
  fr: Réduire
  text: Pasɩ
  status: draft
library.share:
  fr: Envoyer ou imprimer
  text: Tiyina yaa la imprimer
  status: draft
library.shareVideo:
  fr: Envoyer à quelqu’un
  text: Tiyina nɔɔyʋ
  status: draft
library.shareFailed:
  fr: Aucune autre application n’a pu recevoir ce fichier.
  text: Application lɛɛkʋ nakʋyʋ tapɩzɩ kɩmʋ takayaɣ kanɛ.
  status: draft
library.replay:
  fr: Revoir
  text: Tasɩ cɔnaʋ
  status: draft
library.syntheticVoice:
  fr: Voix de synthèse
  text: Machine nɔɔ
  status: draft
library.unreviewed:
  fr: Pas encore vérifié par un agronome
  text: Agronome tewilita pɩ-taa
  status: draft
library.openElsewhere:
  fr: Ouvrir avec une autre application
  text: Kuli nɛ application lɛɛkʋ
  status: draft
library.trouble.damagedTitle:
  fr: Ce fichier est abîmé
  text: Takayaɣ kanɛ kɛwɛɛkaa
  status: draft
library.trouble.viewerTitle:
  fr: Le document ne s’affiche pas
  text: Paapɩzɩɣ pataaɖɩ takayaɣ
  status: draft
library.trouble.viewerMessage:
  fr: Réessayez, ou ouvrez-le avec une autre application.
  text: Tasɩ maɣzʋʋ, yaa kuli-kɛ nɛ application lɛɛkʋ.
  status: draft
