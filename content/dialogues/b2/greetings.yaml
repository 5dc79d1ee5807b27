- id: d-1300
  level: B2
  topic: Greetings
  title: Two people who hate networking
  voices: { Astrid: female, Jonas: male }
  sentences:
    - id: s-1300-00
      speaker: Astrid
      english: You look about as thrilled to be here as I am.
      korean: 저만큼이나 이 자리가 퍽도 즐거우신가 봐요.
    - id: s-1300-01
      speaker: Jonas
      english: Is it that obvious? I've been studying this cheese plate for ten minutes.
      korean: 그렇게 티 나요? 10분째 이 치즈 접시만 들여다보고 있어요.
    - id: s-1300-02
      speaker: Astrid
      english: I've never gotten the hang of walking up to complete strangers.
      korean: 생판 모르는 사람한테 다가가는 요령은 도무지 못 익히겠어요.
      notes:
        - phrase: gotten the hang of
          meaning: ~의 요령을 익혔다
          explanation: 여러 번 해 보면서 감을 잡는다는 뜻이에요.
    - id: s-1300-03
      speaker: Jonas
      english: You just did it, and it was a pretty effective way to break the ice.
      korean: 방금 하셨잖아요, 어색함을 깨는 데 꽤 효과적이었고요.
      notes:
        - phrase: break the ice
          meaning: 어색함을 깨다
          explanation: 처음 만난 자리의 서먹함을 푸는 거예요. 그런 말이나 게임은 icebreaker예요.
    - id: s-1300-04
      speaker: Astrid
      english: My boss won't let me leave until I've collected five business cards.
      korean: 상사가 명함 다섯 장을 모으기 전에는 못 간대요.
    - id: s-1300-05
      speaker: Jonas
      english: Here's mine, although I doubt you have much use for a bridge inspector.
      spoken: Here's mine, although I doubt you have much yooss for a bridge inspector.
      korean: 제 거 드릴게요, 교량 점검원이 쓸모가 있을지는 모르겠지만요.
    - id: s-1300-06
      speaker: Astrid
      english: As it happens, I work in insurance, and bridges keep me up at night.
      korean: 마침 제가 보험 일을 하는데, 다리 걱정에 밤잠을 설쳐요.
      notes:
        - phrase: As it happens
          meaning: 마침, 공교롭게도
          explanation: 상대의 말과 우연히 맞아떨어지는 사실을 꺼낼 때 써요.
    - id: s-1300-07
      speaker: Jonas
      english: Then let's find somewhere quieter, and I'll introduce you to my colleagues afterward.
      korean: 그럼 좀 조용한 데로 가죠, 그다음에 제 동료들도 소개해 드릴게요.

- id: d-1301
  level: B2
  topic: Greetings
  title: Your reputation precedes you
  voices: { Director: male, Ms. Kwon: female }
  sentences:
    - id: s-1301-00
      speaker: Director
      english: So you're the one who turned the Dallas branch around. Your reputation precedes you.
      korean: 댈러스 지점을 되살린 분이시군요. 명성은 익히 들었습니다.
      notes:
        - phrase: Your reputation precedes you
          meaning: 명성은 익히 들었습니다
          explanation: 평판이 본인보다 먼저 도착했다는 말로, 격식 있는 첫인사에 써요.
    - id: s-1301-01
      speaker: Ms. Kwon
      english: That's generous of you, but I had an exceptional team behind me.
      korean: 과찬이십니다, 뒤에 뛰어난 팀이 있었던 덕분입니다.

- id: d-1302
  level: B2
  topic: Greetings
  title: Ten years of not speaking
  voices: { Corinne: female, Malcolm: male }
  sentences:
    - id: s-1302-00
      speaker: Corinne
      english: I wasn't sure you'd come, and I wouldn't have blamed you if you hadn't.
      korean: 네가 나올지 확신이 없었어, 안 나왔어도 원망 안 했을 거고.
    - id: s-1302-01
      speaker: Malcolm
      english: I sat in the parking lot for twenty minutes working up the nerve.
      korean: 용기를 내느라 주차장에 20분 앉아 있었어.
      notes:
        - phrase: working up the nerve
          meaning: 용기를 끌어모으는
          explanation: 두려운 일을 앞두고 조금씩 마음을 다잡는 과정을 말해요.
    - id: s-1302-02
      speaker: Corinne
      english: I don't know whether to hug you or shake your hand.
      korean: 안아야 할지 악수를 해야 할지 모르겠다.
    - id: s-1302-03
      speaker: Malcolm
      english: Why don't we start by sitting down and take it from there?
      korean: 일단 앉고 나서 그다음은 봐 가며 하자.
      notes:
        - phrase: take it from there
          meaning: 그다음은 상황을 보다
          explanation: 첫 단계만 정하고 나머지는 흐름에 맡길 때 써요.
    - id: s-1302-04
      speaker: Corinne
      english: You've gone gray, and you look so much like Dad that it's startling.
      korean: 머리가 셌네, 아빠랑 너무 닮아서 깜짝 놀랐어.
    - id: s-1302-05
      speaker: Malcolm
      english: So I'm told. What made you reach out after all this time?
      korean: 그렇다고들 하더라. 이렇게 오랜만에 왜 연락할 생각을 했어?
      notes:
        - phrase: reach out
          meaning: 먼저 연락하다
          explanation: 관계를 잇거나 도움을 주고받으려고 손을 내미는 느낌이에요.
    - id: s-1302-06
      speaker: Corinne
      english: My daughter had to draw a family tree, and she asked who you were.
      korean: 딸이 가계도를 그려야 했는데 네가 누구냐고 묻더라.
    - id: s-1302-07
      speaker: Corinne
      english: I tried to explain why we fell out, and it sounded so petty.
      korean: 우리가 왜 틀어졌는지 설명하려는데 너무 쩨쩨하게 들렸어.
      notes:
        - phrase: fell out
          meaning: 다투고 사이가 틀어졌다
          explanation: 가까웠던 사이에 써요. 명사형은 a falling-out이에요.
    - id: s-1302-08
      speaker: Malcolm
      english: It was never really about the house, at least not for me.
      korean: 사실 집 때문이 아니었어, 적어도 나한테는.
    - id: s-1302-09
      speaker: Corinne
      english: I know. I left you to look after him alone, and I never acknowledged it.
      korean: 알아. 아빠 간병을 너 혼자 하게 두고는 그걸 인정한 적도 없었지.
    - id: s-1302-10
      speaker: Malcolm
      english: I've waited a long time to hear you say that out loud.
      korean: 누나가 그 말을 입 밖에 내 주길 오래 기다렸어.
    - id: s-1302-11
      speaker: Malcolm
      english: For my part, I held a grudge long after it stopped making sense.
      korean: 나도 나대로, 그럴 이유가 없어진 뒤에도 한참 앙금을 품고 있었고.
      notes:
        - phrase: held a grudge
          meaning: 앙금을 품었다
          explanation: 지난 일을 용서하지 않고 오래 담아 두는 거예요. 대상은 against로 붙여요.
    - id: s-1302-12
      speaker: Corinne
      english: I'm not expecting us to pick up where we left off.
      korean: 예전 그대로 다시 이어 갈 수 있을 거라고 기대하진 않아.
      notes:
        - phrase: where we left off
          meaning: 멈췄던 그 지점
          explanation: pick up과 함께 써서 중단된 관계나 이야기를 이어 간다는 뜻이 돼요.
    - id: s-1302-13
      speaker: Malcolm
      english: No, but I could probably manage a cup of coffee once in a while.
      korean: 그렇지, 그래도 가끔 커피 한잔 정도는 할 수 있을 것 같아.
    - id: s-1302-14
      speaker: Corinne
      english: That's more than I'd dared to hope for when I wrote to you.
      korean: 편지 쓸 땐 그 정도까지는 감히 바라지도 못했어.
    - id: s-1302-15
      speaker: Malcolm
      english: Go on, then, show me a picture of this niece of mine.
      korean: 그럼 어디, 내 조카라는 애 사진 좀 보여 줘.

- id: d-1303
  level: B2
  topic: Greetings
  title: I never know what to say
  voices: { Anjali: female, Russell: male }
  sentences:
    - id: s-1303-00
      speaker: Anjali
      english: I've been avoiding you since the funeral, and I owe you an apology.
      korean: 장례식 이후로 러셀 씨를 피해 다녔어요, 사과드려야겠어요.
      notes:
        - phrase: owe you an apology
          meaning: 사과할 일이 있다
          explanation: 사과를 갚아야 할 빚처럼 말하는 진지한 표현이에요.
    - id: s-1303-01
      speaker: Anjali
      english: I was so afraid of saying the wrong thing that I said nothing at all.
      korean: 말을 잘못할까 봐 너무 겁나서 아예 아무 말도 못 했어요.
    - id: s-1303-02
      speaker: Russell
      english: You're not the only one. People have been walking on eggshells around me.
      korean: 안잘리 씨만 그런 게 아니에요. 다들 제 앞에서 살얼음 걷듯 해요.
      notes:
        - phrase: walking on eggshells
          meaning: 몹시 조심하는
          explanation: 상대의 감정을 건드릴까 봐 말과 행동을 극도로 조심한다는 뜻이에요.
    - id: s-1303-03
      speaker: Anjali
      english: I won't pretend to know what it's like, but how are you holding up?
      korean: 어떤 심정인지 안다고는 못 하지만, 어떻게 견디고 계세요?
      notes:
        - phrase: holding up
          meaning: 견디고 있는
          explanation: 큰일을 겪은 사람에게 How are you 대신 건네는 안부예요.
    - id: s-1303-04
      speaker: Russell
      english: It comes in waves, and the smallest things catch me off guard.
      korean: 파도처럼 밀려와요, 아주 사소한 것에 불쑥 무너지고요.
    - id: s-1303-05
      speaker: Anjali
      english: Would you rather I didn't bring her up, or does it help to talk?
      korean: 아내분 얘기는 안 꺼내는 게 나을까요, 아니면 얘기하는 게 도움이 되나요?
    - id: s-1303-06
      speaker: Russell
      english: Please do. The hardest part is that nobody says her name anymore.
      korean: 꺼내 주세요. 제일 힘든 건 이제 아무도 아내 이름을 부르지 않는다는 거예요.
    - id: s-1303-07
      speaker: Anjali
      english: Then have lunch with me, and tell me how you and Claire met.
      korean: 그럼 저랑 점심 드시면서 클레어 씨와 어떻게 만나셨는지 들려주세요.

- id: d-1304
  level: B2
  topic: Greetings
  title: Congratulating the one who got my job
  voices: { Leon: male, Whitney: female }
  sentences:
    - id: s-1304-00
      speaker: Leon
      english: I wanted to congratulate you in person before the announcement goes out.
      korean: 공지가 나가기 전에 직접 축하드리고 싶었어요.
    - id: s-1304-01
      speaker: Whitney
      english: That's really gracious of you, considering we were both up for it.
      korean: 둘 다 후보였는데 이렇게 말해 주시다니 정말 너그러우시네요.
      notes:
        - phrase: up for it
          meaning: 그 자리의 후보인
          explanation: 승진이나 상의 후보에 올랐다는 뜻이에요. 뭔가를 할 마음이 있다는 뜻으로도 써요.
    - id: s-1304-02
      speaker: Leon
      english: I'd be lying if I said it didn't sting, but they made a good choice.
      korean: 속이 안 쓰리다면 거짓말이겠지만 회사가 잘 골랐어요.
      notes:
        - phrase: I'd be lying if
          meaning: ~라면 거짓말일 것이다
          explanation: 인정하기 어려운 속마음을 에둘러 털어놓는 방법이에요.
    - id: s-1304-03
      speaker: Whitney
      english: I've been dreading this conversation all morning, to be perfectly honest.
      korean: 아주 솔직히 말하면 오전 내내 이 대화가 걱정됐어요.
    - id: s-1304-04
      speaker: Leon
      english: There are no hard feelings, though I may be quiet for a day or two.
      korean: 서운한 감정은 없어요, 하루이틀 말수가 적을 수는 있지만요.
      notes:
        - phrase: no hard feelings
          meaning: 나쁜 감정은 없다
          explanation: 경쟁이나 다툼 뒤에 앙금이 없다고 밝힐 때 써요.
    - id: s-1304-05
      speaker: Whitney
      english: Take all the time you need, because I can't do this without you.
      korean: 필요한 만큼 시간 가지세요, 리언 씨 없이는 이 일 못 하니까요.
    - id: s-1304-06
      speaker: Leon
      english: When the dust settles, I'd like to talk about where I go from here.
      korean: 좀 정리가 되면 제가 앞으로 어떻게 할지 얘기하고 싶어요.
    - id: s-1304-07
      speaker: Whitney
      english: Put something on my calendar for next week, and we'll give it a full hour.
      korean: 다음 주 제 일정에 넣어 주세요. 한 시간 통째로 얘기해요.

- id: d-1305
  level: B2
  topic: Greetings
  title: Look what the cat dragged in
  voices: { Dolores: female, Finn: male }
  sentences:
    - id: s-1305-00
      speaker: Dolores
      english: Well, look what the cat dragged in. We'd just about given up on you.
      korean: 아이고, 이게 누구야. 이제 안 오나 보다 했지.
      notes:
        - phrase: what the cat dragged in
          meaning: 이게 누구야
          explanation: 오랜만에 또는 꾀죄죄하게 나타난 사람을 놀리는 인사로, 아주 친한 사이에만 어울려요.
    - id: s-1305-01
      speaker: Finn
      english: I know, I fell off the face of the earth while I was finishing my degree.
      korean: 알아요, 학위 마치느라 완전히 잠수를 탔죠.
    - id: s-1305-02
      speaker: Dolores
      english: Two years without so much as a postcard, and you expect your old seat back?
      korean: 2년 동안 엽서 한 장 없더니 예전 자리를 내 달라고?
      notes:
        - phrase: without so much as
          meaning: ~조차 없이
          explanation: 최소한의 것도 하지 않았다고 나무랄 때 써요.
    - id: s-1305-03
      speaker: Finn
      english: I was hoping these chocolates might go some way toward making amends.
      korean: 이 초콜릿으로 조금이나마 만회할 수 있을까 했죠.

- id: d-1306
  level: B2
  topic: Greetings
  title: Asking after the wrong person
  voices: { Garrett: male, Noelle: female }
  sentences:
    - id: s-1306-00
      speaker: Garrett
      english: Noelle, it's been forever! Is Tom here, or did you leave him at home?
      korean: 노엘, 진짜 오랜만이다! 톰도 왔어, 아니면 집에 두고 왔어?
    - id: s-1306-01
      speaker: Noelle
      english: I take it you haven't heard. We went our separate ways last spring.
      korean: 아직 못 들었나 보구나. 우리 지난봄에 각자의 길을 가기로 했어.
      notes:
        - phrase: went our separate ways
          meaning: 각자의 길을 갔다
          explanation: 이혼이나 결별을 누구 탓도 하지 않고 점잖게 알리는 말이에요.
    - id: s-1306-02
      speaker: Garrett
      english: Oh, no. Ten seconds in, and I've already put my foot in my mouth.
      korean: 이런. 만난 지 10초 만에 벌써 말실수를 했네.
      notes:
        - phrase: my foot in my mouth
          meaning: 말실수
          explanation: put과 함께 써요. 모르고 한 말이 상대를 난처하게 했을 때 하는 표현이에요.
    - id: s-1306-03
      speaker: Noelle
      english: You had no way of knowing, since we didn't exactly send out announcements.
      korean: 네가 알 도리가 없었지, 우리가 안내장을 돌린 것도 아니고.
    - id: s-1306-04
      speaker: Garrett
      english: I'm never sure whether to offer sympathy or congratulations in these situations.
      korean: 이럴 땐 위로를 해야 할지 축하를 해야 할지 늘 모르겠어.
    - id: s-1306-05
      speaker: Noelle
      english: A bit of each, but I'm in a much better place than I was.
      korean: 둘 다 조금씩, 그래도 그때보다는 마음이 훨씬 편해.
      notes:
        - phrase: a much better place
          meaning: 훨씬 나은 상태
          explanation: 여기서 place는 장소가 아니라 마음이나 형편을 뜻해요.
    - id: s-1306-06
      speaker: Garrett
      english: Then let me try that again. It's wonderful to see you, and what's new?
      korean: 그럼 다시 해 볼게. 만나서 정말 반갑다, 요즘 어떻게 지내?
    - id: s-1306-07
      speaker: Noelle
      english: Quite a lot, actually, so get yourself a drink and pull up a chair.
      korean: 사실 꽤 많은 일이 있었어, 그러니 마실 것 가져와서 여기 앉아.

- id: d-1307
  level: B2
  topic: Greetings
  title: Where are you really from?
  voices: { Clifford: male, Hannah: female }
  sentences:
    - id: s-1307-00
      speaker: Clifford
      english: Your English is excellent, if you don't mind my saying so. Where are you from?
      korean: 이런 말 해도 될지 모르겠는데 영어를 참 잘하시네요. 어디서 오셨어요?
    - id: s-1307-01
      speaker: Hannah
      english: I should hope so, since I was born and raised in Cleveland.
      korean: 그래야겠죠, 클리블랜드에서 나고 자랐으니까요.
      notes:
        - phrase: born and raised
          meaning: 나고 자란
          explanation: 그 지역 토박이라고 소개할 때 한 덩어리로 써요.
    - id: s-1307-02
      speaker: Clifford
      english: I meant originally, but I can tell from your face that came out wrong.
      korean: 원래 어디 출신이냐는 뜻이었는데, 표정을 보니 제가 말을 잘못했군요.
      notes:
        - phrase: came out wrong
          meaning: 말이 잘못 나왔다
          explanation: 의도와 다르게 들린 말을 수습할 때 써요.
    - id: s-1307-03
      speaker: Hannah
      english: I know you meant well, but I get asked that about once a week.
      korean: 좋은 뜻인 건 알지만 그 질문을 일주일에 한 번꼴로 받아요.
      notes:
        - phrase: meant well
          meaning: 뜻은 좋았다
          explanation: 결과는 좋지 않아도 악의는 없었다고 인정해 주는 말이에요.
    - id: s-1307-04
      speaker: Hannah
      english: After a while, it starts to feel like being a guest in your own country.
      korean: 그러다 보면 내 나라에서 손님이 된 기분이 들기 시작해요.
    - id: s-1307-05
      speaker: Clifford
      english: I'd never looked at it that way, and I appreciate your telling me.
      korean: 그렇게 생각해 본 적이 없었네요. 말해 줘서 고마워요.
    - id: s-1307-06
      speaker: Hannah
      english: My parents came from Korea, and I'm happy to talk about it once I know someone.
      korean: 부모님은 한국에서 오셨고, 좀 알게 된 사이라면 그 얘기도 기꺼이 해요.
    - id: s-1307-07
      speaker: Clifford
      english: Then let's start with Cleveland, because I spent four winters there myself.
      korean: 그럼 클리블랜드 얘기부터 하죠, 저도 거기서 겨울을 네 번 났거든요.

- id: d-1308
  level: B2
  topic: Greetings
  title: Slipping out without a fuss
  voices: { Piers: male, Dominique: female }
  sentences:
    - id: s-1308-00
      speaker: Dominique
      english: Were you really about to sneak out without saying goodbye to anyone?
      korean: 정말 아무한테도 인사 안 하고 몰래 나가려던 거야?
    - id: s-1308-01
      speaker: Piers
      english: If I start making the rounds, I'll still be here at midnight.
      korean: 돌아다니며 인사하기 시작하면 자정까지도 여기 있을걸.
      notes:
        - phrase: making the rounds
          meaning: 한 바퀴 돌며 인사하는
          explanation: 사람들을 차례로 찾아다니는 거예요. 의사의 회진도 rounds라고 해요.
    - id: s-1308-02
      speaker: Dominique
      english: At least thank the host, or she'll assume you had a miserable time.
      korean: 집주인한테만이라도 인사해, 안 그러면 네가 재미없었던 줄 알 거야.
    - id: s-1308-03
      speaker: Piers
      english: You're right. Hold my coat so it doesn't look like I was escaping.
      korean: 네 말이 맞아. 도망가던 것처럼 안 보이게 코트 좀 들고 있어 줘.

- id: d-1309
  level: B2
  topic: Greetings
  title: Introducing tonight's speaker
  voices: { Emcee: male, Dr. Amari: female }
  sentences:
    - id: s-1309-00
      speaker: Emcee
      english: Dr. Amari, I have the honor of introducing you, so may I check a few details?
      korean: 아마리 박사님, 제가 소개를 맡게 됐는데 몇 가지 확인해도 될까요?
    - id: s-1309-01
      speaker: Dr. Amari
      english: By all means, but please don't read out that entire biography.
      spoken: By all means, but please don't reed out that entire biography.
      korean: 얼마든지요, 다만 그 약력을 전부 읽지는 말아 주세요.
      notes:
        - phrase: By all means
          meaning: 얼마든지요
          explanation: 요청을 흔쾌히 허락하는 정중한 말이에요. 수단을 다 쓴다는 뜻이 아니에요.
    - id: s-1309-02
      speaker: Emcee
      english: I was going to say that you need no introduction and then give a long one.
      korean: 소개가 필요 없는 분이라고 해 놓고 길게 소개할 참이었어요.
      notes:
        - phrase: need no introduction
          meaning: 소개가 필요 없다
          explanation: 누구나 아는 연사를 무대로 모실 때 쓰는 상투적인 표현이에요.
    - id: s-1309-03
      speaker: Dr. Amari
      english: The more you build me up, the more disappointed they're likely to be.
      korean: 저를 띄워 주실수록 청중은 더 실망하기 쉬워요.
      notes:
        - phrase: build me up
          meaning: 나를 띄워 주다
          explanation: 칭찬으로 기대치를 잔뜩 높여 놓는다는 뜻이에요.
    - id: s-1309-04
      speaker: Emcee
      english: If they could only know one thing about you, what should it be?
      korean: 청중이 박사님에 대해 딱 하나만 안다면 뭐가 좋을까요?
    - id: s-1309-05
      speaker: Dr. Amari
      english: That I failed chemistry twice in this very building before it finally clicked.
      korean: 바로 이 건물에서 화학에 두 번 낙제하고 나서야 감을 잡았다는 거요.
    - id: s-1309-06
      speaker: Emcee
      english: With a room full of freshmen, that'll go over better than any award.
      korean: 신입생이 가득한 자리니 어떤 수상 경력보다 반응이 좋겠네요.
    - id: s-1309-07
      speaker: Dr. Amari
      english: Good, then keep it under a minute, and I'll handle the rest.
      korean: 좋아요, 그럼 1분 안으로 해 주세요. 나머지는 제가 할게요.

- id: d-1310
  level: B2
  topic: Greetings
  title: What's the point of small talk?
  voices: { Taeyang: male, Meredith: female }
  sentences:
    - id: s-1310-00
      speaker: Taeyang
      english: Why does every meeting here start with ten minutes about the weather?
      korean: 여기는 왜 회의마다 날씨 얘기를 10분씩 하고 시작해요?
    - id: s-1310-01
      speaker: Taeyang
      english: I'd much rather cut to the chase and give everyone their time back.
      korean: 저는 바로 본론으로 들어가서 다들 시간을 아끼는 편이 훨씬 좋은데요.
      notes:
        - phrase: cut to the chase
          meaning: 바로 본론으로 들어가다
          explanation: 영화에서 추격 장면으로 곧장 넘어가던 데서 온 말이에요.
    - id: s-1310-02
      speaker: Meredith
      english: It's not really about the weather, it's a way of testing the waters.
      korean: 사실 날씨가 중요한 게 아니라 분위기를 살피는 방법이에요.
      notes:
        - phrase: testing the waters
          meaning: 분위기를 떠보는
          explanation: 본격적으로 나서기 전에 상대의 반응을 가볍게 살피는 거예요.
    - id: s-1310-03
      speaker: Meredith
      english: You find out who's stressed or distracted before anything is at stake.
      korean: 중요한 얘기가 나오기 전에 누가 예민한지, 딴생각 중인지 알게 되죠.
    - id: s-1310-04
      speaker: Taeyang
      english: We do that in Korea too, except we manage it without talking.
      korean: 한국에서도 그렇게 해요. 말을 안 하고 해낸다는 것만 다르죠.
    - id: s-1310-05
      speaker: Meredith
      english: The trouble is that here, silence can come across as unfriendly.
      korean: 문제는 여기선 침묵이 쌀쌀맞게 비칠 수 있다는 거예요.
      notes:
        - phrase: come across as
          meaning: ~하게 비치다
          explanation: 본인의 의도와 상관없이 남에게 주는 인상을 말해요.
    - id: s-1310-06
      speaker: Taeyang
      english: Is that a general observation, or has somebody said something about me?
      korean: 일반적인 얘기예요, 아니면 누가 저에 대해 뭐라고 했어요?
    - id: s-1310-07
      speaker: Meredith
      english: A couple of people have wondered whether they did something to offend you.
      korean: 자기가 뭘 잘못해서 태양 씨 기분을 상하게 했나 하는 사람이 두엇 있었어요.
    - id: s-1310-08
      speaker: Taeyang
      english: That's the last thing I intended. My mind just goes blank when they ask.
      korean: 전혀 그럴 뜻은 없었어요. 질문을 받으면 머리가 하얘질 뿐이에요.
      notes:
        - phrase: goes blank
          meaning: (머리가) 하얘지다
          explanation: 긴장해서 아무 생각도 안 날 때 써요. white라고 하지 않아요.
    - id: s-1310-09
      speaker: Meredith
      english: The trick is to add one small detail they can grab on to.
      korean: 요령은 상대가 받아서 이어 갈 작은 정보를 하나 보태는 거예요.
    - id: s-1310-10
      speaker: Meredith
      english: Let's try it. Did you do anything fun over the weekend?
      korean: 한번 해 봐요. 주말에 뭐 재밌는 거 했어요?
    - id: s-1310-11
      speaker: Taeyang
      english: Nothing much, apart from a failed attempt to build a bookshelf.
      korean: 책장을 조립하려다 실패한 것 말고는 별거 없었어요.
    - id: s-1310-12
      speaker: Meredith
      english: See, now I'm dying to know what went wrong with it.
      korean: 봐요, 이제 뭐가 잘못됐는지 궁금해 죽겠잖아요.
      notes:
        - phrase: dying to know
          meaning: 궁금해 죽겠는
          explanation: dying to 뒤에 동사를 붙이면 몹시 하고 싶다는 뜻이에요.
    - id: s-1310-13
      speaker: Taeyang
      english: And after I've told you, I'm supposed to return the question?
      korean: 그 얘기를 하고 나면 저도 같은 질문을 돌려줘야 하는 거고요?
    - id: s-1310-14
      speaker: Meredith
      english: That's all there is to it, and most people will happily take over.
      korean: 그게 전부예요, 그러면 대부분 신나서 자기 얘기를 할 거예요.
    - id: s-1310-15
      speaker: Taeyang
      english: All right, I'll show up five minutes early tomorrow and give it a shot.
      korean: 좋아요, 내일 5분 일찍 가서 한번 해 볼게요.

- id: d-1311
  level: B2
  topic: Greetings
  title: Not much of a hugger
  voices: { Bettina: female, Sangwoo: male }
  sentences:
    - id: s-1311-00
      speaker: Bettina
      english: I feel like I know you already! Are you a hugger, or is that too much?
      korean: 벌써 아는 사이 같아요! 포옹 괜찮으세요, 아니면 부담스러우세요?
      notes:
        - phrase: a hugger
          meaning: 포옹 인사를 즐기는 사람
          explanation: 미국에서도 사람마다 달라서 안기 전에 이렇게 묻기도 해요.
    - id: s-1311-01
      speaker: Sangwoo
      english: I'm more of a handshake person, but please don't read anything into it.
      spoken: I'm more of a handshake person, but please don't reed anything into it.
      korean: 저는 악수가 더 편한 쪽인데, 다른 뜻으로 받아들이지는 마세요.
      notes:
        - phrase: more of a
          meaning: 굳이 말하면 ~ 쪽인
          explanation: 상대의 방식을 거절하지 않으면서 내 취향을 밝힐 때 좋아요.
    - id: s-1311-02
      speaker: Bettina
      english: Not at all, that's exactly why I've learned to ask first.
      korean: 전혀요, 바로 그래서 먼저 물어보는 습관을 들였어요.
    - id: s-1311-03
      speaker: Sangwoo
      english: I appreciate it, and I'm every bit as glad to finally meet you.
      korean: 고맙습니다, 저도 드디어 만나서 그에 못지않게 반가워요.

- id: d-1312
  level: B2
  topic: Greetings
  title: Asking for an introduction
  voices: { Marisol: female, Everett: male }
  sentences:
    - id: s-1312-00
      speaker: Marisol
      english: Isn't that the editor you used to work for, over by the window?
      spoken: Isn't that the editor you yoost to work for, over by the window?
      korean: 저기 창가에 있는 분, 네가 예전에 모시던 편집장 아니야?
    - id: s-1312-01
      speaker: Marisol
      english: Would it be out of line to ask you to introduce me?
      korean: 소개해 달라고 부탁하면 선을 넘는 걸까?
      notes:
        - phrase: out of line
          meaning: 도를 넘은
          explanation: 관계나 상황에 비추어 부적절한 말이나 행동을 가리켜요.
    - id: s-1312-02
      speaker: Everett
      english: Not at all, as long as you don't pitch your novel right off the bat.
      korean: 전혀, 만나자마자 네 소설을 들이밀지만 않으면.
      notes:
        - phrase: right off the bat
          meaning: 처음부터 대뜸
          explanation: 공이 배트에 맞자마자 튀어 나가는 데서 온 말이에요.
    - id: s-1312-03
      speaker: Marisol
      english: Then what am I supposed to talk about, when that's all I can think of?
      korean: 머릿속에 그 생각뿐인데 그럼 무슨 얘기를 해?
    - id: s-1312-04
      speaker: Everett
      english: She's obsessed with bird watching, and she gets cornered by writers all day long.
      korean: 그분은 탐조에 푹 빠져 있고, 하루 종일 작가들한테 붙들려 지내.
    - id: s-1312-05
      speaker: Marisol
      english: So I make a good impression tonight and follow up by email next week?
      korean: 그러니까 오늘은 좋은 인상만 남기고 다음 주에 이메일로 연락하라고?
    - id: s-1312-06
      speaker: Everett
      english: Exactly, and I'll put in a good word for you in the meantime.
      korean: 바로 그거야, 그사이에 내가 네 얘기를 잘해 둘게.
      notes:
        - phrase: a good word
          meaning: 좋게 해 주는 말
          explanation: put in과 함께 써서 영향력 있는 사람에게 누구를 추천한다는 뜻이 돼요.
    - id: s-1312-07
      speaker: Marisol
      english: All right, let's go over now, before I lose my nerve.
      korean: 좋아, 용기 없어지기 전에 지금 가자.

- id: d-1313
  level: B2
  topic: Greetings
  title: Steering away from politics
  voices: { Uncle Walt: male, Joanne: female, Minsoo: male-2 }
  sentences:
    - id: s-1313-00
      speaker: Uncle Walt
      english: So, young man, before we get acquainted, who did you vote for?
      korean: 자, 젊은이, 서로 알아 가기 전에 말인데, 누구한테 투표했나?
    - id: s-1313-01
      speaker: Joanne
      english: Uncle Walt, he hasn't even taken his coat off yet.
      korean: 월트 삼촌, 이 사람 아직 코트도 안 벗었어요.
    - id: s-1313-02
      speaker: Minsoo
      english: I make it a rule never to discuss politics on an empty stomach.
      korean: 저는 빈속에는 정치 얘기를 안 하는 걸 원칙으로 합니다.
      notes:
        - phrase: make it a rule
          meaning: ~을 원칙으로 삼다
          explanation: 내 원칙이라고 말하면 상대를 탓하지 않고 거절할 수 있어요.
    - id: s-1313-03
      speaker: Uncle Walt
      english: That's a diplomatic answer, which makes me suspect the worst.
      korean: 외교적인 대답이군, 그러니 더 의심이 가는데.
    - id: s-1313-04
      speaker: Joanne
      english: On a lighter note, did you know he restores old motorcycles, too?
      korean: 좀 가벼운 얘기로 넘어가서, 이 사람도 옛날 오토바이 복원하는 거 아세요?
      notes:
        - phrase: On a lighter note
          meaning: 좀 가벼운 얘기를 하자면
          explanation: 무겁거나 껄끄러운 화제를 돌릴 때 써요.
    - id: s-1313-05
      speaker: Minsoo
      english: I couldn't help noticing the one in your driveway on the way in.
      korean: 들어오는 길에 진입로에 있는 오토바이에 절로 눈이 가더라고요.
      notes:
        - phrase: couldn't help noticing
          meaning: 절로 눈에 들어왔다
          explanation: 눈여겨본 것을 캐묻는 느낌 없이 화제로 삼을 때 써요.
    - id: s-1313-06
      speaker: Uncle Walt
      english: Forty years I've had her, and nobody in this family has ever asked.
      korean: 40년을 갖고 있었는데 이 집안에서는 아무도 물어본 적이 없네.
    - id: s-1313-07
      speaker: Uncle Walt
      english: Leave that coat on, and come out and take a good look.
      korean: 코트는 그대로 입고 나와서 제대로 한번 보게.

- id: d-1314
  level: B2
  topic: Greetings
  title: Glad it's finally behind you
  voices: { Oren: male, Lucille: female }
  sentences:
    - id: s-1314-00
      speaker: Oren
      english: A little bird told me you had your final treatment last week.
      korean: 지난주에 마지막 치료를 받으셨다는 얘기를 어디서 들었어요.
      notes:
        - phrase: A little bird told me
          meaning: 누가 그러던데
          explanation: 누구한테 들었는지 밝히지 않고 소식을 꺼내는 정겨운 말이에요.
    - id: s-1314-01
      speaker: Lucille
      english: It's true, and the doctor has given me a clean bill of health.
      korean: 맞아요, 의사 선생님이 이제 아무 이상 없대요.
      notes:
        - phrase: a clean bill of health
          meaning: 이상 없다는 진단
          explanation: 검사 결과 건강하다는 확인이에요. 건물이나 회사의 점검 결과에도 써요.
    - id: s-1314-02
      speaker: Oren
      english: I can't tell you how glad I am, after the year you've been through.
      korean: 그런 한 해를 겪으셨으니 제가 얼마나 기쁜지 말로 다 못 하겠어요.
    - id: s-1314-03
      speaker: Lucille
      english: I'm mostly looking forward to being asked about something other than my health.
      korean: 이제 건강 말고 다른 걸 물어봐 주는 게 제일 기대돼요.

- id: d-1315
  level: B2
  topic: Greetings
  title: A farewell to my mentor
  voices: { Eunbi: female, Gerald: male }
  sentences:
    - id: s-1315-00
      speaker: Eunbi
      english: I was hoping to catch you alone before the speeches get underway.
      korean: 송별사가 시작되기 전에 따로 뵙고 싶었어요.
    - id: s-1315-01
      speaker: Gerald
      english: Good, because I intend to slip out the moment they start praising me.
      korean: 잘됐네요, 난 칭찬이 시작되는 순간 빠져나갈 생각이거든요.
    - id: s-1315-02
      speaker: Eunbi
      english: You took me under your wing when I could barely get through a phone call.
      korean: 전화 한 통도 겨우 하던 저를 거두어 가르쳐 주셨잖아요.
      notes:
        - phrase: under your wing
          meaning: 보살핌 아래
          explanation: take와 함께 써서 선배가 후배를 챙기고 이끌어 준다는 뜻이 돼요.
    - id: s-1315-03
      speaker: Gerald
      english: You had good judgment from day one, and the rest was just vocabulary.
      korean: 은비 씨는 첫날부터 판단력이 좋았고, 나머지는 어휘 문제였을 뿐이에요.
    - id: s-1315-04
      speaker: Eunbi
      english: Everyone keeps reminding me that I have big shoes to fill.
      korean: 다들 저한테 전임자의 빈자리가 크다고 자꾸 말해요.
      notes:
        - phrase: big shoes to fill
          meaning: 메우기 힘든 빈자리
          explanation: 전임자가 훌륭해서 뒤를 잇기 부담스럽다는 뜻이에요.
    - id: s-1315-05
      speaker: Gerald
      english: Don't try to be me, since half my methods were out of date anyway.
      korean: 나처럼 하려고 하지 말아요, 내 방식의 절반은 어차피 낡았으니까.
    - id: s-1315-06
      speaker: Eunbi
      english: Would it be an imposition if I called to pick your brain occasionally?
      korean: 가끔 조언을 구하러 전화드리면 폐가 될까요?
      notes:
        - phrase: pick your brain
          meaning: 지혜를 빌리다
          explanation: 잘 아는 사람에게 이것저것 편하게 물어본다는 뜻이에요.
    - id: s-1315-07
      speaker: Gerald
      english: I'd be hurt if you didn't, but try it your own way first.
      korean: 안 하면 서운할 거예요. 그래도 먼저 은비 씨 방식대로 해 봐요.

- id: d-1316
  level: B2
  topic: Greetings
  title: We got off on the wrong foot
  voices: { Tabitha: female, Yusuf: male }
  sentences:
    - id: s-1316-00
      speaker: Tabitha
      english: I believe we've met, though you may remember me as the woman who honked.
      korean: 우리 구면이죠, 경적 울린 여자로 기억하실지도 모르지만요.
    - id: s-1316-01
      speaker: Yusuf
      english: Ah, the parking lot. I had no idea you were the new department head.
      korean: 아, 주차장이요. 새로 오신 부서장님인 줄은 전혀 몰랐습니다.
    - id: s-1316-02
      speaker: Tabitha
      english: I'm afraid we got off on the wrong foot, and that was largely my doing.
      korean: 첫 단추를 잘못 끼운 것 같은데, 대부분 제 탓이에요.
      notes:
        - phrase: on the wrong foot
          meaning: 시작이 어긋난
          explanation: get off와 함께 써서 첫 만남부터 관계가 삐걱거렸다는 뜻이 돼요.
    - id: s-1316-03
      speaker: Yusuf
      english: To be fair, I was taking an awfully long time to back in.
      korean: 따지고 보면 제가 후진 주차에 너무 오래 걸리긴 했어요.
      notes:
        - phrase: To be fair
          meaning: 따지고 보면
          explanation: 상대에게도 그럴 만한 이유가 있었다고 인정할 때 써요.
    - id: s-1316-04
      speaker: Tabitha
      english: I was nervous about my first day, and I took it out on you.
      korean: 첫 출근이라 긴장해서 유수프 씨한테 화풀이를 했어요.
      notes:
        - phrase: took it out on
          meaning: ~에게 화풀이했다
          explanation: 원인이 아닌 사람에게 감정을 쏟았다는 뜻이에요.
    - id: s-1316-05
      speaker: Yusuf
      english: It's already forgotten, and not many people would have brought it up.
      korean: 벌써 잊었습니다, 그 얘기를 먼저 꺼내는 분도 드물 거고요.
    - id: s-1316-06
      speaker: Tabitha
      english: Then let's start with a clean slate. I'm Tabitha, and it's a pleasure.
      korean: 그럼 백지에서 다시 시작하죠. 태비사예요, 반갑습니다.
    - id: s-1316-07
      speaker: Yusuf
      english: Yusuf, from logistics. Let me show you where everyone's gathering.
      korean: 물류팀 유수프입니다. 다들 모여 있는 곳으로 안내해 드릴게요.

- id: d-1317
  level: B2
  topic: Greetings
  title: A stranger loved my toast
  voices: { Rosalie: female, Inho: male }
  sentences:
    - id: s-1317-00
      speaker: Rosalie
      english: I don't believe we've met, but I had to tell you your toast was wonderful.
      korean: 초면인 것 같지만 건배사가 훌륭했다고 꼭 말씀드리고 싶었어요.
    - id: s-1317-01
      speaker: Inho
      english: Oh, it was a mess, and I forgot half of what I'd prepared.
      korean: 아유, 엉망이었어요, 준비한 것의 절반은 잊어버렸고요.
    - id: s-1317-02
      speaker: Rosalie
      english: Don't sell yourself short. There wasn't a dry eye at our table.
      korean: 자신을 깎아내리지 마세요. 저희 테이블에서는 안 운 사람이 없었어요.
      notes:
        - phrase: sell yourself short
          meaning: 자신을 과소평가하다
          explanation: 지나치게 겸손한 사람에게 Don't를 붙여 말해요.
    - id: s-1317-03
      speaker: Inho
      english: Then I'll simply say thank you, which doesn't come naturally to me.
      korean: 그럼 그냥 고맙다고만 할게요, 저한테는 쉽게 안 나오는 말이지만요.

- id: d-1318
  level: B2
  topic: Greetings
  title: Meeting an author I admire
  voices: { Author: female, Desmond: male }
  sentences:
    - id: s-1318-00
      speaker: Desmond
      english: I had a whole speech prepared, and now I'm completely starstruck.
      korean: 할 말을 잔뜩 준비했는데 막상 뵈니까 완전히 얼어 버렸어요.
      notes:
        - phrase: starstruck
          meaning: 유명인 앞에서 얼어붙은
          explanation: 동경하던 사람을 만나 말문이 막힌 상태를 말해요.
    - id: s-1318-01
      speaker: Author
      english: Take your time. Who should I make the book out to?
      korean: 천천히 하세요. 책에는 누구 앞으로 써 드릴까요?
      notes:
        - phrase: make the book out to
          meaning: 책에 ~ 앞이라고 쓰다
          explanation: 사인이나 수표에 받는 사람의 이름을 적을 때 make out to를 써요.
    - id: s-1318-02
      speaker: Desmond
      english: Desmond, please. You must hear this constantly, but it got me through a rough patch.
      korean: 데즈먼드요. 늘 들으시는 말이겠지만 이 책 덕분에 힘든 시기를 넘겼어요.
      notes:
        - phrase: a rough patch
          meaning: 힘든 시기
          explanation: 울퉁불퉁한 구간처럼 언젠가는 지나가는 어려움을 말해요.
    - id: s-1318-03
      speaker: Author
      english: I hear it less than you'd think, and it never gets old.
      korean: 생각만큼 자주 듣지는 않아요, 몇 번을 들어도 좋고요.
    - id: s-1318-04
      speaker: Author
      english: This copy is falling apart, which is the best review I could ask for.
      korean: 책이 다 해졌네요. 제가 바랄 수 있는 최고의 서평이에요.
    - id: s-1318-05
      speaker: Desmond
      english: I read it aloud to my father during his last month in the hospital.
      korean: 아버지가 병원에 계시던 마지막 한 달 동안 소리 내어 읽어 드렸거든요.
    - id: s-1318-06
      speaker: Author
      english: Then, if you'll allow me, I'd like to put his name in here too.
      korean: 그럼 괜찮으시다면 아버님 성함도 여기 같이 적고 싶어요.
    - id: s-1318-07
      speaker: Desmond
      english: It was Raymond, and he would have been absolutely delighted.
      korean: 성함은 레이먼드예요. 아버지가 정말 기뻐하셨을 거예요.

- id: d-1319
  level: B2
  topic: Greetings
  title: The goodbye that never ends
  voices: { Host: female, Arlo: male, Jinhyuk: male-2 }
  sentences:
    - id: s-1319-00
      speaker: Arlo
      english: Well, we've imposed on you long enough, so we ought to hit the road.
      korean: 자, 폐를 끼칠 만큼 끼쳤으니 저희는 이제 출발해야겠어요.
      notes:
        - phrase: hit the road
          meaning: 길을 나서다
          explanation: 주로 차를 타고 떠날 때 쓰는 편한 표현이에요.
    - id: s-1319-01
      speaker: Host
      english: Nonsense, you just got here. Can't I talk you into one more coffee?
      korean: 무슨 소리야, 방금 왔으면서. 커피 한 잔만 더 하고 가면 안 되겠니?
    - id: s-1319-02
      speaker: Jinhyuk
      english: It's tempting, but we've got a three-hour drive ahead of us.
      korean: 그러고 싶지만 앞으로 세 시간을 운전해야 해서요.
      notes:
        - phrase: It's tempting
          meaning: 솔깃하네요
          explanation: 제안이 마음에 든다고 먼저 말한 뒤 거절할 때 써요.
    - id: s-1319-03
      speaker: Host
      english: Then at least let me wrap up some leftovers for you boys.
      korean: 그럼 너희 가져가게 남은 음식이라도 좀 싸 주마.
    - id: s-1319-04
      speaker: Jinhyuk
      english: Arlo, should I go ahead and start the car while she does that?
      korean: 알로, 이모님이 싸시는 동안 내가 먼저 시동 걸어 둘까?
    - id: s-1319-05
      speaker: Arlo
      english: I wouldn't bother, since this is only the first of about four goodbyes.
      korean: 그럴 것 없어, 이건 네 번쯤 할 작별 인사 중 첫 번째일 뿐이야.
      notes:
        - phrase: I wouldn't bother
          meaning: 굳이 그럴 것 없다
          explanation: 해 봐야 소용없으니 수고하지 말라는 조언이에요.
    - id: s-1319-06
      speaker: Arlo
      english: There's still the hallway, the porch, and the one through the car window.
      korean: 아직 복도, 현관, 그리고 차창 너머로 하는 인사가 남았어.
    - id: s-1319-07
      speaker: Jinhyuk
      english: That's oddly comforting, because my grandmother does exactly the same thing.
      korean: 묘하게 푸근하네, 우리 할머니도 똑같이 하시거든.
    - id: s-1319-08
      speaker: Host
      english: Here's the ham, and I threw in a pie in case you get stranded.
      korean: 여기 햄이고, 길에서 발 묶일까 봐 파이도 하나 넣었다.
    - id: s-1319-09
      speaker: Jinhyuk
      english: You've gone to so much trouble, and I can't thank you enough for your hospitality.
      korean: 이렇게까지 애써 주시고, 환대에 뭐라 감사드려야 할지 모르겠어요.
      notes:
        - phrase: can't thank you enough
          meaning: 아무리 감사해도 모자라다
          explanation: 형태는 부정문이지만 아주 깊은 감사를 나타내요.
    - id: s-1319-10
      speaker: Host
      english: Any friend of Arlo's is family here, so I expect you at Christmas.
      korean: 알로 친구면 여기선 가족이니까 크리스마스에도 오는 걸로 알고 있으마.
    - id: s-1319-11
      speaker: Jinhyuk
      english: I'd be honored, as long as I haven't worn out my welcome.
      korean: 너무 오래 있어서 미움을 산 게 아니라면 영광이죠.
      notes:
        - phrase: worn out my welcome
          meaning: 너무 오래 머물러 폐가 됐다
          explanation: 손님이 눈치 없이 오래 있어 더는 반갑지 않게 됐다는 뜻이에요.
    - id: s-1319-12
      speaker: Arlo
      english: All right, Aunt Peg, this time we really are leaving.
      korean: 자, 페그 이모, 이번엔 진짜 갈게요.
    - id: s-1319-13
      speaker: Host
      english: Watch out for deer. Oh, did I tell you your cousin's selling the farm?
      korean: 사슴 조심해라. 참, 네 사촌이 농장 판다는 얘기 했던가?
    - id: s-1319-14
      speaker: Arlo
      english: Wait, what? Since when, and why am I only hearing about this now?
      korean: 잠깐, 네? 언제부터요, 그리고 왜 전 그걸 이제야 들어요?
    - id: s-1319-15
      speaker: Jinhyuk
      english: I'll put the pie back in the fridge and see about that coffee.
      korean: 파이는 냉장고에 도로 넣고 아까 그 커피를 준비해 볼게요.

- id: d-1320
  level: B2
  topic: Greetings
  title: I'll spare you the details
  voices: { Colm: male, Vivian: female }
  sentences:
    - id: s-1320-00
      speaker: Colm
      english: Vivian, I haven't seen you in months. How's the renovation coming along?
      korean: 비비언, 몇 달 만이네요. 집수리는 잘돼 가요?
    - id: s-1320-01
      speaker: Vivian
      english: I'll spare you the details, but we've been washing dishes in the bathtub.
      korean: 자세한 얘기는 생략할게요. 다만 욕조에서 설거지하며 지내요.
      notes:
        - phrase: spare you the details
          meaning: 자세한 얘기는 생략하다
          explanation: 길거나 듣기 괴로운 사정을 상대를 위해 줄인다는 뜻이에요.
    - id: s-1320-02
      speaker: Colm
      english: I seem to have touched a nerve, so shall I ask about something else?
      korean: 제가 아픈 데를 건드린 것 같은데 다른 걸 여쭤볼까요?
    - id: s-1320-03
      speaker: Vivian
      english: Please do, or better yet, tell me how your daughter's liking college.
      korean: 그래 주세요, 아니면 그보다 따님 대학 생활이 어떤지 들려주세요.

- id: d-1321
  level: B2
  topic: Greetings
  title: An old friend with something to sell
  voices: { Darcy: female, Kenji: male }
  sentences:
    - id: s-1321-00
      speaker: Darcy
      english: Kenji, it's been far too long! I was just thinking about you the other day.
      korean: 켄지, 너무 오랜만이다! 며칠 전에도 네 생각 했는데.
      notes:
        - phrase: the other day
          meaning: 며칠 전에
          explanation: 정확한 날짜가 중요하지 않은 가까운 과거를 말해요.
    - id: s-1321-01
      speaker: Kenji
      english: I'll admit I was surprised to hear from you after fifteen years.
      korean: 15년 만에 연락이 와서 솔직히 놀랐어.
    - id: s-1321-02
      speaker: Darcy
      english: You know how life gets in the way. Are you happy with your income these days?
      korean: 살다 보면 그렇게 되잖아. 요즘 수입에는 만족해?
      notes:
        - phrase: life gets in the way
          meaning: 사는 데 치이다
          explanation: 마음은 있었지만 일상이 바빠 못 했다고 변명할 때 써요.
    - id: s-1321-03
      speaker: Kenji
      english: That's an unusual second question. Is this leading up to a sales pitch?
      korean: 만나자마자 묻기엔 특이한 질문이네. 혹시 뭘 팔려고 꺼낸 얘기야?
      notes:
        - phrase: leading up to
          meaning: ~으로 이어지는
          explanation: 본론을 꺼내려고 뜸을 들이는 상황에 써요.
    - id: s-1321-04
      speaker: Darcy
      english: I prefer to think of it as sharing an opportunity with people I care about.
      korean: 아끼는 사람들과 기회를 나누는 거라고 생각하고 싶어.
    - id: s-1321-05
      speaker: Kenji
      english: I'd genuinely love to hear how you've been, but I'm not buying anything.
      korean: 네가 어떻게 지냈는지는 정말 듣고 싶지만 아무것도 안 살 거야.
    - id: s-1321-06
      speaker: Darcy
      english: That's almost a relief, because I hate doing this and I'm terrible at it.
      korean: 차라리 마음이 놓인다, 나 이거 하기 싫고 소질도 없거든.
    - id: s-1321-07
      speaker: Kenji
      english: Then put the brochure away, and tell me what's really been going on.
      korean: 그럼 안내 책자는 넣어 두고, 그동안 진짜 무슨 일이 있었는지 말해 봐.

- id: d-1322
  level: B2
  topic: Greetings
  title: A welcome after the merger
  voices: { Sloane: female, Mr. Pak: male }
  sentences:
    - id: s-1322-00
      speaker: Sloane
      english: On behalf of everyone here, I'd like to welcome you and your team.
      korean: 여기 있는 모두를 대표해 팀장님과 팀원분들을 환영합니다.
      notes:
        - phrase: On behalf of
          meaning: ~을 대표하여
          explanation: 공식적인 환영사나 감사 인사를 시작할 때 써요.
    - id: s-1322-01
      speaker: Mr. Pak
      english: That's kind, though I won't pretend my people aren't apprehensive about the merger.
      korean: 감사합니다, 다만 저희 직원들이 합병을 불안해하지 않는다고는 못 하겠네요.
    - id: s-1322-02
      speaker: Sloane
      english: I'd feel the same in their shoes, having been through one myself.
      korean: 저도 합병을 겪어 봐서, 그분들 입장이면 똑같이 느꼈을 거예요.
      notes:
        - phrase: in their shoes
          meaning: 그들의 입장이라면
          explanation: 남의 신발을 신어 보듯 처지를 바꿔 생각한다는 뜻이에요.
    - id: s-1322-03
      speaker: Mr. Pak
      english: Then you'll know that a welcome banner only goes so far.
      korean: 그럼 환영 현수막만으로는 한계가 있다는 것도 아시겠군요.
      notes:
        - phrase: only goes so far
          meaning: 한계가 있다
          explanation: 어느 정도 도움은 되지만 그것만으로는 부족하다는 뜻이에요.
    - id: s-1322-04
      speaker: Sloane
      english: I do, which is why I'd like to meet each of them individually this week.
      korean: 압니다, 그래서 이번 주에 한 분씩 따로 만나 뵙고 싶어요.
    - id: s-1322-05
      speaker: Mr. Pak
      english: They'd appreciate that, particularly if you learned to pronounce their names beforehand.
      korean: 다들 고마워할 겁니다, 미리 이름 발음을 익혀 오시면 특히요.
    - id: s-1322-06
      speaker: Sloane
      english: I've been practicing all weekend, but I'd be grateful if you'd check me.
      korean: 주말 내내 연습했는데, 맞는지 봐 주시면 감사하겠어요.
    - id: s-1322-07
      speaker: Mr. Pak
      english: Gladly. Bring the list, and we'll go through it before they arrive.
      korean: 기꺼이요. 명단을 가져오시면 직원들 오기 전에 같이 보죠.

- id: d-1323
  level: B2
  topic: Greetings
  title: Belated condolences
  voices: { Harriet: female, Dmitri: male }
  sentences:
    - id: s-1323-00
      speaker: Harriet
      english: I've only just learned that your mother passed away, or I'd have called sooner.
      korean: 어머님이 돌아가신 걸 이제야 알았어요, 알았으면 진작 전화했을 텐데요.
      notes:
        - phrase: passed away
          meaning: 돌아가셨다
          explanation: die를 완곡하게 이르는 말로, 유족 앞에서는 주로 이쪽을 써요.
    - id: s-1323-01
      speaker: Dmitri
      english: Please don't feel bad, because we deliberately kept the service very small.
      korean: 미안해하지 마세요, 장례를 일부러 아주 조촐하게 치렀거든요.
    - id: s-1323-02
      speaker: Harriet
      english: I hope I'm not reopening a wound by bringing it up months later.
      spoken: I hope I'm not reopening a woond by bringing it up months later.
      korean: 몇 달이나 지나서 얘기를 꺼내 상처를 다시 건드리는 건 아닌지 모르겠어요.
    - id: s-1323-03
      speaker: Dmitri
      english: If anything, it means more now that the cards have stopped coming.
      korean: 오히려 위로 카드가 끊긴 지금이라 더 고맙게 느껴져요.
      notes:
        - phrase: If anything
          meaning: 오히려
          explanation: 상대의 걱정과 반대쪽이 사실에 가깝다고 말할 때 써요.

- id: d-1324
  level: B2
  topic: Greetings
  title: Home after eight years abroad
  voices: { Neighbor: male, Saskia: female }
  sentences:
    - id: s-1324-00
      speaker: Neighbor
      english: Well, if it isn't our world traveler! Are you visiting, or back for good?
      korean: 아니, 우리 세계 여행가 아니냐! 다니러 온 거냐, 아주 온 거냐?
      notes:
        - phrase: for good
          meaning: 영영, 아주
          explanation: 좋다는 뜻과 상관없이 영구히라는 뜻이에요.
    - id: s-1324-01
      speaker: Saskia
      english: For good, I think, although it hasn't quite started to feel like home.
      korean: 아주 온 것 같아요, 아직 집이라는 느낌은 잘 안 들지만요.
    - id: s-1324-02
      speaker: Neighbor
      english: I imagine the place seems awfully sleepy after eight years in Singapore.
      korean: 싱가포르에서 8년 살다 오니 동네가 몹시 한적해 보이겠구나.
    - id: s-1324-03
      speaker: Saskia
      english: It's more that everything looks the same, and yet I feel out of place.
      korean: 그보다는 모든 게 그대로인데 저만 겉도는 느낌이에요.
      notes:
        - phrase: out of place
          meaning: 겉도는, 어울리지 않는
          explanation: 그 자리에 속하지 않은 듯한 어색함을 말해요.
    - id: s-1324-04
      speaker: Saskia
      english: People ask how it was, and their eyes glaze over after one sentence.
      korean: 다들 어땠냐고 묻고는 한 문장만 들어도 눈빛이 멍해져요.
      notes:
        - phrase: glaze over
          meaning: (눈이) 멍해지다
          explanation: 지루해서 듣는 둥 마는 둥 하는 표정을 말해요.
    - id: s-1324-05
      speaker: Neighbor
      english: I went through the same thing when I got out of the navy.
      korean: 나도 해군에서 제대했을 때 똑같은 걸 겪었단다.
    - id: s-1324-06
      speaker: Saskia
      english: How long did it take before you stopped feeling like a visitor?
      korean: 손님 같은 기분이 없어지기까지 얼마나 걸리셨어요?
    - id: s-1324-07
      speaker: Neighbor
      english: About a year. Come sit on the porch sometime, and give me the long version.
      korean: 1년쯤. 언제 우리 집 현관에 와 앉아서 자세히 들려주렴.

- id: d-1325
  level: B2
  topic: Greetings
  title: Introductions in a stuck elevator
  voices: { Ms. Lang: female, Wonjae: male }
  sentences:
    - id: s-1325-00
      speaker: Ms. Lang
      english: It seems we'll be stuck here a while, so we may as well get acquainted.
      korean: 한동안 여기 갇혀 있을 것 같으니 이참에 인사나 하죠.
      notes:
        - phrase: get acquainted
          meaning: 서로 알게 되다
          explanation: 처음 만나 안면을 튼다는 뜻의 조금 격식 있는 말이에요.
    - id: s-1325-01
      speaker: Wonjae
      english: I'm Wonjae, and I started in marketing on Monday. Have you been here long?
      korean: 원재라고 하고 월요일부터 마케팅팀에서 일해요. 여기 오래 다니셨어요?
    - id: s-1325-02
      speaker: Ms. Lang
      english: Longer than I care to admit. What are your first impressions of the place?
      korean: 밝히기 싫을 만큼 오래요. 회사 첫인상은 어때요?
      notes:
        - phrase: care to admit
          meaning: 인정하고 싶다
          explanation: 비교급과 than 뒤에 써서 정확한 숫자를 익살스럽게 피해요.
    - id: s-1325-03
      speaker: Wonjae
      english: The people are great, but whoever designed the orientation has never sat through it.
      korean: 사람들은 좋은데, 신입 교육을 짠 사람은 직접 끝까지 들어 본 적이 없나 봐요.
    - id: s-1325-04
      speaker: Wonjae
      english: Sorry, I never asked what it is you do here.
      korean: 죄송해요, 여기서 무슨 일을 하시는지 여쭙지도 않았네요.
    - id: s-1325-05
      speaker: Ms. Lang
      english: I founded the company, and I'm afraid the orientation was my idea.
      korean: 제가 이 회사를 세웠고, 유감스럽게도 그 교육은 제 아이디어였어요.
    - id: s-1325-06
      speaker: Wonjae
      english: Had I known that, I would have phrased it a little differently.
      korean: 그런 줄 알았으면 표현을 좀 달리했을 텐데요.
      notes:
        - phrase: Had I known
          meaning: 알았더라면
          explanation: If I had known에서 if를 빼고 순서를 바꾼 형태로, 조금 더 격식 있게 들려요.
    - id: s-1325-07
      speaker: Ms. Lang
      english: That's why I'm glad you didn't, so tell me what you'd cut.
      korean: 그래서 몰랐던 게 다행이에요. 그러니 뭘 빼면 좋을지 말해 봐요.

- id: d-1326
  level: B2
  topic: Greetings
  title: We must stop meeting like this
  voices: { Vet: female, Anselm: male }
  sentences:
    - id: s-1326-00
      speaker: Vet
      english: Back already? We really have to stop meeting like this.
      korean: 벌써 또 오셨어요? 우리 이런 식으로 그만 만나야 하는데요.
      notes:
        - phrase: stop meeting like this
          meaning: 이런 식으로 그만 만나다
          explanation: 달갑지 않은 곳에서 같은 사람과 자꾸 마주칠 때 하는 농담 인사예요.
    - id: s-1326-01
      speaker: Anselm
      english: Believe me, it's nothing personal, but I was hoping never to see you again.
      korean: 정말 개인적인 감정은 없지만 다시는 안 뵙기를 바랐어요.
    - id: s-1326-02
      speaker: Vet
      english: I get that a lot. Bring him in, and tell me what he's swallowed this time.
      korean: 그런 말 많이 들어요. 데리고 들어오셔서 이번엔 뭘 삼켰는지 말씀해 주세요.
      notes:
        - phrase: I get that a lot
          meaning: 그런 말 많이 들어요
          explanation: 닮았다는 말이나 자주 받는 질문에도 이렇게 답해요.

- id: d-1327
  level: B2
  topic: Greetings
  title: Congratulations on quitting
  voices: { Ferris: male, Odile: female }
  sentences:
    - id: s-1327-00
      speaker: Ferris
      english: I hear you handed in your notice. Should I be congratulating you or worrying?
      korean: 사표 냈다며. 축하해야 해, 걱정해야 해?
      notes:
        - phrase: handed in your notice
          meaning: 사직 의사를 알렸다
          explanation: 여기서 notice는 그만두기 전에 회사에 미리 하는 통보예요.
    - id: s-1327-01
      speaker: Odile
      english: Congratulating, please, since my parents have the worrying thoroughly covered.
      korean: 축하해 줘, 걱정은 부모님이 빈틈없이 맡고 계시니까.
    - id: s-1327-02
      speaker: Ferris
      english: Then congratulations, because it takes guts to walk away from a salary like that.
      korean: 그럼 축하해, 그만한 연봉을 두고 떠나려면 배짱이 필요하잖아.
      notes:
        - phrase: takes guts
          meaning: 배짱이 필요하다
          explanation: guts는 용기를 뜻하는 구어예요. 어려운 결단을 칭찬할 때 써요.
    - id: s-1327-03
      speaker: Odile
      english: You're the first person who hasn't asked what I have lined up.
      korean: 다음에 뭐가 정해져 있냐고 안 물어본 사람은 네가 처음이야.
      notes:
        - phrase: lined up
          meaning: 미리 마련해 둔
          explanation: 다음 직장이나 일정이 이미 잡혀 있다는 뜻이에요.
    - id: s-1327-04
      speaker: Ferris
      english: I figured you'd tell me if and when you wanted to.
      korean: 말하고 싶으면 그때 네가 알아서 말하겠지 싶었어.
    - id: s-1327-05
      speaker: Odile
      english: The truth is there's nothing, and I haven't slept this well in years.
      korean: 사실 아무것도 없는데, 몇 년 만에 이렇게 푹 자.
    - id: s-1327-06
      speaker: Ferris
      english: It shows. You look like a weight has been lifted off your shoulders.
      korean: 티가 나. 어깨에서 짐을 내려놓은 사람 같아.
    - id: s-1327-07
      speaker: Odile
      english: My last day's the thirtieth, so keep that evening free for me.
      korean: 마지막 출근이 30일이니까 그날 저녁은 비워 둬.

- id: d-1328
  level: B2
  topic: Greetings
  title: Rescue me, I forgot his name
  voices: { Maxine: female, Lowell: male, Stranger: male-2 }
  sentences:
    - id: s-1328-00
      speaker: Lowell
      english: Quick, the man heading our way knows me, and I'm drawing a complete blank.
      korean: 빨리, 이쪽으로 오는 남자가 나를 아는데 난 전혀 기억이 안 나.
      notes:
        - phrase: drawing a complete blank
          meaning: 전혀 생각나지 않는
          explanation: 꽝인 제비를 뽑는 데서 온 말로, 기억을 더듬어도 안 떠오를 때 써요.
    - id: s-1328-01
      speaker: Maxine
      english: Leave it to me. I'll introduce myself, and he'll have to say his name.
      korean: 나한테 맡겨. 내가 먼저 인사하면 저 사람도 이름을 말할 수밖에 없어.
    - id: s-1328-02
      speaker: Stranger
      english: Lowell, what a pleasant surprise! I haven't seen you since the Denver project.
      korean: 로웰, 이렇게 반가울 데가! 덴버 프로젝트 이후로 처음이네요.
    - id: s-1328-03
      speaker: Maxine
      english: He's hopeless at introductions, so I'll do the honors. I'm his wife, Maxine.
      korean: 이 사람은 소개에 영 소질이 없어서 제가 할게요. 아내 맥신이에요.
      notes:
        - phrase: do the honors
          meaning: (진행 역할을) 맡다
          explanation: 소개, 건배, 케이크 자르기처럼 주인이 하는 일을 맡을 때 써요.
    - id: s-1328-04
      speaker: Stranger
      english: It's a pleasure, Maxine. I'm sure he's told you all about me.
      korean: 반갑습니다, 맥신. 제 얘기는 남편분께 다 들으셨겠죠.
    - id: s-1328-05
      speaker: Lowell
      english: I'd better come clean. I remember Denver vividly, but your name escapes me.
      korean: 실토하는 게 낫겠네요. 덴버 일은 생생한데 성함이 생각나지 않아요.
      notes:
        - phrase: come clean
          meaning: 실토하다
          explanation: 숨기거나 얼버무리던 것을 솔직히 털어놓는다는 뜻이에요.
    - id: s-1328-06
      speaker: Stranger
      english: It's Bernard, and don't give it a thought, since I read yours off your name tag.
      korean: 버나드예요, 신경 쓰지 마세요, 저도 이름표 보고 읽은 거니까요.
    - id: s-1328-07
      speaker: Lowell
      english: Bernard, of course. Come sit with us, if you don't have a table yet.
      korean: 버나드, 그렇죠. 아직 자리가 없으시면 저희랑 같이 앉으세요.

- id: d-1329
  level: B2
  topic: Greetings
  title: Meeting my birth mother's sister
  voices: { Evan: male, Mrs. Noh: female }
  sentences:
    - id: s-1329-00
      speaker: Mrs. Noh
      english: You must be Evan. I would have known you anywhere, because you have her smile.
      korean: 네가 에번이구나. 어디서 봤어도 알아봤을 거야, 웃는 게 언니랑 똑같으니까.
    - id: s-1329-01
      speaker: Evan
      english: I rehearsed a greeting in Korean, but it's gone right out of my head.
      korean: 한국어 인사를 연습했는데 머릿속에서 싹 사라졌어요.
    - id: s-1329-02
      speaker: Mrs. Noh
      english: Never mind that. Thirty years of teaching English has finally come in handy.
      korean: 그건 신경 쓰지 마라. 30년 동안 영어 가르친 게 드디어 쓸모가 있구나.
      notes:
        - phrase: come in handy
          meaning: 쓸모가 있다
          explanation: 갖고 있던 물건이나 기술이 마침 도움이 될 때 써요.
    - id: s-1329-03
      speaker: Evan
      english: I wasn't sure how you'd feel about a stranger turning up after so long.
      korean: 이렇게 오랜 뒤에 낯선 사람이 나타나면 어떠실지 몰라 걱정했어요.
      notes:
        - phrase: turning up
          meaning: 불쑥 나타나는
          explanation: 예고 없이 또는 한참 만에 모습을 보일 때 써요.
    - id: s-1329-04
      speaker: Mrs. Noh
      english: You've never been a stranger to us, we just didn't know where you were.
      korean: 넌 우리한테 낯선 사람인 적이 없었다, 어디 있는지 몰랐을 뿐이지.
    - id: s-1329-05
      speaker: Evan
      english: The agency told me she'd passed, and I nearly called the whole trip off.
      korean: 기관에서 어머니가 돌아가셨다고 해서 여행을 아예 취소할 뻔했어요.
    - id: s-1329-06
      speaker: Evan
      english: I keep thinking that if I'd started looking sooner, I might have met her.
      korean: 좀 더 일찍 찾기 시작했으면 만났을지도 모른다는 생각이 자꾸 들어요.
    - id: s-1329-07
      speaker: Mrs. Noh
      english: You shouldn't dwell on that, because you came when you were ready.
      korean: 그 생각에 매여 있으면 안 된다, 넌 준비가 됐을 때 온 거야.
      notes:
        - phrase: dwell on
          meaning: ~을 곱씹다
          explanation: 바꿀 수 없는 안 좋은 일을 계속 생각한다는 뜻이에요.
    - id: s-1329-08
      speaker: Mrs. Noh
      english: All she ever wanted to know was whether you'd been treated kindly.
      korean: 언니가 평생 알고 싶어 한 건 네가 사랑받고 자랐는지뿐이었어.
    - id: s-1329-09
      speaker: Evan
      english: I couldn't have asked for better parents, and they're the ones who urged me to come.
      korean: 더없이 좋은 부모님을 만났고, 가 보라고 권하신 것도 그분들이에요.
      notes:
        - phrase: couldn't have asked for
          meaning: 더 바랄 수 없었다
          explanation: 뒤에 비교급을 붙이면 최고였다는 뜻이 돼요.
    - id: s-1329-10
      speaker: Mrs. Noh
      english: Then I owe them more than I can put into words.
      korean: 그렇다면 그분들께 말로 다 못 할 신세를 졌구나.
      notes:
        - phrase: put into words
          meaning: 말로 표현하다
          explanation: 감정이 너무 커서 설명하기 어렵다고 할 때 자주 써요.
    - id: s-1329-11
      speaker: Evan
      english: I don't even know what I'm supposed to call you.
      korean: 뭐라고 불러 드려야 하는지조차 모르겠어요.
    - id: s-1329-12
      speaker: Mrs. Noh
      english: We have a special word for a mother's sister, and I'll teach you over lunch.
      korean: 엄마의 자매를 부르는 말이 따로 있는데, 점심 먹으면서 가르쳐 주마.
    - id: s-1329-13
      speaker: Mrs. Noh
      english: Your cousins are eager to meet you, but only if you feel up to it.
      korean: 사촌들이 너를 몹시 보고 싶어 하는데, 네가 감당할 만할 때만 만나자.
      notes:
        - phrase: feel up to it
          meaning: 그럴 기운이 있다
          explanation: 몸이나 마음이 그 일을 할 만한 상태인지를 말해요.
    - id: s-1329-14
      speaker: Evan
      english: Could it be just the two of us today, and everyone else tomorrow?
      korean: 오늘은 저희 둘만 있고 다른 분들은 내일 봬도 될까요?
    - id: s-1329-15
      speaker: Mrs. Noh
      english: Of course. I've brought the photo albums, and we have all afternoon.
      korean: 그럼. 사진첩을 가져왔고, 오후 내내 시간이 있단다.

- id: d-1330
  level: B2
  topic: Greetings
  title: Until our paths cross again
  voices: { Guide: male, Thea: female }
  sentences:
    - id: s-1330-00
      speaker: Thea
      english: It's strange to be this sad about leaving someone I met six days ago.
      korean: 엿새 전에 만난 분과 헤어지는 게 이렇게 서운하다니 이상하네요.
    - id: s-1330-01
      speaker: Guide
      english: A week on the trail will do that, especially with the weather we had.
      korean: 산길에서 일주일을 보내면 그렇게 돼요, 특히 그런 날씨를 같이 겪으면요.
    - id: s-1330-02
      speaker: Thea
      english: I won't promise to write, but I do hope our paths cross again.
      korean: 연락하겠다는 약속은 안 할게요. 그래도 인연이 닿아 또 만나면 좋겠어요.
      notes:
        - phrase: our paths cross
          meaning: 인연이 닿아 마주치다
          explanation: 기약은 없지만 다시 만나기를 바라며 하는 작별 인사예요.
    - id: s-1330-03
      speaker: Guide
      english: You know where to find me, and the mountain isn't going anywhere.
      korean: 제가 어디 있는지 아시잖아요, 산도 어디 안 가고요.

- id: d-1331
  level: B2
  topic: Greetings
  title: An engagement I have doubts about
  voices: { Renny: female, Callum: male }
  sentences:
    - id: s-1331-00
      speaker: Callum
      english: You said all the right things, but you don't seem thrilled about my engagement.
      korean: 좋은 말은 다 해 줬는데, 내 약혼이 썩 기쁜 것 같지는 않네.
    - id: s-1331-01
      speaker: Renny
      english: It caught me by surprise, that's all, given that you only met in June.
      korean: 그냥 놀라서 그래, 6월에야 만난 사이니까.
      notes:
        - phrase: given that
          meaning: ~임을 감안하면
          explanation: 판단의 근거가 되는 사실을 덧붙일 때 써요.
    - id: s-1331-02
      speaker: Callum
      english: I know it looks like a whirlwind, but I've never been surer of anything.
      korean: 번갯불에 콩 볶는 것 같아 보이는 건 아는데, 이렇게 확신한 적은 없어.
      notes:
        - phrase: a whirlwind
          meaning: 정신없이 빠른 일
          explanation: 회오리바람처럼 급히 진행된 연애나 여행을 가리켜요.
    - id: s-1331-03
      speaker: Renny
      english: I wouldn't be much of a friend if I didn't ask you once.
      korean: 한 번도 안 물어보면 친구라고 할 수 없잖아.
    - id: s-1331-04
      speaker: Renny
      english: Have you two had a real argument yet, and how did it go?
      korean: 둘이 제대로 싸워 본 적은 있어? 어떻게 됐어?
    - id: s-1331-05
      speaker: Callum
      english: A huge one about money, and we talked it through until two in the morning.
      korean: 돈 문제로 크게 한 번, 그리고 새벽 2시까지 얘기해서 풀었어.
      notes:
        - phrase: talked it through
          meaning: 끝까지 대화로 풀었다
          explanation: 문제를 덮지 않고 결론이 날 때까지 이야기한다는 뜻이에요.
    - id: s-1331-06
      speaker: Renny
      english: Then I've said my piece, and you have my wholehearted congratulations.
      korean: 그럼 난 할 말 다 했고, 진심을 다해 축하할게.
    - id: s-1331-07
      speaker: Callum
      english: Good, because I want you standing next to me on the big day.
      korean: 다행이다, 그날 네가 내 옆에 서 줬으면 하거든.

- id: d-1332
  level: B2
  topic: Greetings
  title: Joining a conversation midway
  voices: { Ludo: male, Carys: female, Abel: male-2 }
  sentences:
    - id: s-1332-00
      speaker: Ludo
      english: Forgive me for eavesdropping, but did one of you just mention walking across Spain?
      korean: 엿들어서 죄송한데, 방금 어느 분이 스페인 도보 횡단 얘기를 하셨나요?
      notes:
        - phrase: eavesdropping
          meaning: 엿듣는 것
          explanation: 우연히 들은 대화에 끼어들 때 먼저 이렇게 사과하면 자연스러워요.
    - id: s-1332-01
      speaker: Carys
      english: That was me, and I'm trying to convince Abel that it isn't madness.
      korean: 저예요, 그게 미친 짓이 아니라고 에이블을 설득하는 중이에요.
    - id: s-1332-02
      speaker: Ludo
      english: I did it last fall, but tell me to go away if I'm intruding.
      korean: 제가 작년 가을에 했거든요. 방해가 되면 가라고 하세요.
    - id: s-1332-03
      speaker: Abel
      english: On the contrary, you're just in time to settle an argument.
      korean: 천만에요, 논쟁을 끝내 주시기에 딱 맞춰 오셨어요.
      notes:
        - phrase: On the contrary
          meaning: 천만에요, 오히려
          explanation: 상대가 방금 한 말을 부정하고 반대라고 할 때 써요.
    - id: s-1332-04
      speaker: Abel
      english: She claims a person who never exercises could manage five hundred miles.
      korean: 이 사람은 운동을 전혀 안 하는 사람도 500마일을 걸을 수 있대요.
    - id: s-1332-05
      speaker: Ludo
      english: I'm living proof, although I wouldn't wish the first week on anyone.
      korean: 제가 산증인이에요, 첫 주의 고생은 누구에게도 권하고 싶지 않지만요.
      notes:
        - phrase: living proof
          meaning: 산증인
          explanation: 자기 자신이 그 주장의 증거라고 말할 때 써요.
    - id: s-1332-06
      speaker: Carys
      english: I like you already, and we don't even know your name.
      korean: 벌써 마음에 드네요, 아직 성함도 모르는데요.
    - id: s-1332-07
      speaker: Ludo
      english: It's Ludo. Let me grab my drink, and I'll tell you what to pack.
      korean: 루도예요. 제 잔 좀 가져와서 뭘 챙겨야 할지 말씀드릴게요.

- id: d-1333
  level: B2
  topic: Greetings
  title: Stealing the guest of honor
  voices: { Paulette: female, Ignacio: male }
  sentences:
    - id: s-1333-00
      speaker: Paulette
      english: I know everyone wants a piece of you tonight, so I'll be brief.
      korean: 오늘 밤엔 다들 주인공을 찾을 테니 짧게 할게요.
    - id: s-1333-01
      speaker: Paulette
      english: Finishing a doctorate at sixty-two is no small feat, and I'm in awe.
      korean: 예순둘에 박사 학위를 마치는 건 보통 일이 아니에요. 정말 존경스러워요.
      notes:
        - phrase: no small feat
          meaning: 보통 일이 아닌 성취
          explanation: 작지 않다고 낮춰 말해서 오히려 대단함을 강조해요.
    - id: s-1333-02
      speaker: Ignacio
      english: Coming from the person who talked me into applying, that means the world.
      korean: 지원하라고 설득해 준 분한테 들으니 더없이 뜻깊네요.
    - id: s-1333-03
      speaker: Paulette
      english: Now go mingle, Doctor, and we'll have a real talk on Sunday.
      korean: 이제 가서 손님들과 어울리세요, 박사님, 제대로 된 얘기는 일요일에 해요.

- id: d-1334
  level: B2
  topic: Greetings
  title: The café is closing for good
  voices: { Owner: male, Winnie: female }
  sentences:
    - id: s-1334-00
      speaker: Winnie
      english: I saw the sign on the door, and I was hoping I'd misread it.
      spoken: I saw the sign on the door, and I was hoping I'd mis-red it.
      korean: 문에 붙은 안내문 봤어요, 제가 잘못 읽은 거였으면 했는데요.
    - id: s-1334-01
      speaker: Owner
      english: I'm afraid not. After twenty-six years, my knees have had the final say.
      korean: 아쉽지만 맞아요. 26년 만에 제 무릎이 최종 결정을 내렸네요.
      notes:
        - phrase: the final say
          meaning: 최종 결정권
          explanation: 여기서 say는 명사로, 결정에 대한 발언권을 뜻해요.
    - id: s-1334-02
      speaker: Winnie
      english: It feels like the end of an era, and I never even learned your last name.
      korean: 한 시대가 끝나는 기분인데, 저는 사장님 성도 모르고 지냈네요.
      notes:
        - phrase: the end of an era
          meaning: 한 시대의 끝
          explanation: 오래 함께한 가게나 사람이 떠날 때 아쉬움을 담아 말해요.
    - id: s-1334-03
      speaker: Owner
      english: And yet I've watched you go from cramming for exams to bringing in your kids.
      korean: 그래도 저는 손님이 벼락치기하던 때부터 아이들 데려올 때까지 다 지켜봤죠.
    - id: s-1334-04
      speaker: Winnie
      english: There were weeks when your good morning was the only conversation I had.
      korean: 사장님의 아침 인사가 유일한 대화였던 시절도 있었어요.
    - id: s-1334-05
      speaker: Winnie
      english: I suppose I took it for granted that you'd always be here.
      korean: 늘 여기 계실 거라고 당연하게 여겼나 봐요.
      notes:
        - phrase: took it for granted
          meaning: 당연하게 여겼다
          explanation: 익숙해서 고마움을 몰랐다는 후회가 담길 때가 많아요.
    - id: s-1334-06
      speaker: Owner
      english: That's the best compliment a place like this can get, if you think about it.
      korean: 생각해 보면 이런 가게한테는 그게 최고의 칭찬이죠.
    - id: s-1334-07
      speaker: Owner
      english: Come by on the last Saturday, and we'll say goodbye properly.
      korean: 마지막 토요일에 들르세요. 그때 제대로 작별 인사 해요.
