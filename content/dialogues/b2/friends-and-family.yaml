- id: d-4900
  level: B2
  topic: Friends & Family
  title: Who is going to look after Mom?
  voices: { Joanne: female, Phil: male, Ted: male-2 }
  sentences:
    - id: s-4900-00
      speaker: Joanne
      english: I asked you both here because Mom left the stove on again last night.
      korean: 어젯밤에 엄마가 또 가스 불을 켜 놓으셔서 너희 둘 다 오라고 한 거야.
    - id: s-4900-01
      speaker: Phil
      english: She seemed perfectly sharp when I spoke to her on the phone last Sunday.
      korean: 지난 일요일에 통화했을 땐 정신이 아주 또렷하신 것 같던데.
      notes:
        - phrase: sharp
          meaning: 정신이 또렷한
          explanation: 나이 든 분의 기억력과 판단력이 여전하다고 할 때 자주 써요.
    - id: s-4900-02
      speaker: Joanne
      english: Anyone can hold it together for a ten-minute call, but I see her every day.
      korean: 10분 통화하는 동안이야 누구든 멀쩡해 보이지. 난 엄마를 매일 보잖아.
      notes:
        - phrase: hold it together
          meaning: 흐트러지지 않고 버티다
          explanation: 속은 힘들어도 겉으로는 괜찮은 모습을 유지한다는 뜻이에요.
    - id: s-4900-03
      speaker: Ted
      english: Are you suggesting it's time we started looking at assisted living?
      korean: 이제 요양 시설을 알아볼 때가 됐다는 말이야?
      notes:
        - phrase: assisted living
          meaning: 돌봄이 딸린 노인 주거 시설
          explanation: 식사와 생활을 도와주는 곳으로, 간호 중심의 nursing home보다 자립적으로 지내요.
    - id: s-4900-04
      speaker: Phil
      english: Absolutely not. We promised Dad we'd never move her out of that house.
      korean: 절대 안 돼. 엄마를 그 집에서 안 내보내겠다고 아버지랑 약속했잖아.
    - id: s-4900-05
      speaker: Joanne
      english: That's an easy promise to keep when you live two thousand miles away.
      korean: 2000마일 떨어져 살면 그 약속 지키기 참 쉽지.
    - id: s-4900-06
      speaker: Phil
      english: That's a low blow, considering I've been covering all of her bills.
      korean: 엄마 생활비는 내가 다 대고 있는데 그 말은 좀 비겁하다.
      notes:
        - phrase: a low blow
          meaning: 비겁한 공격
          explanation: 권투에서 벨트 아래를 치는 반칙에서 나온 말로, 아픈 데를 찌르는 말을 가리켜요.
    - id: s-4900-07
      speaker: Joanne
      english: And I'm grateful, but a check doesn't get up at three in the morning.
      korean: 그건 고마워. 하지만 돈이 새벽 세 시에 일어나 주진 않잖아.
    - id: s-4900-08
      speaker: Ted
      english: She's right, Phil, and I live close enough that I have no excuse.
      korean: 형, 누나 말이 맞아. 난 가까이 살면서 그랬으니 핑계도 없어.
    - id: s-4900-09
      speaker: Ted
      english: We've both been taking it for granted that she'd handle everything.
      korean: 우리 둘 다 누나가 다 알아서 하는 걸 당연하게 여겼어.
      notes:
        - phrase: taking it for granted
          meaning: 당연하게 여기는
          explanation: 고마운 줄 모른다는 반성이 담겨 있어요. 내용은 that 뒤에 이어요.
    - id: s-4900-10
      speaker: Phil
      english: I suppose I didn't want to admit how bad things had gotten.
      korean: 상황이 이렇게까지 나빠진 걸 인정하기 싫었나 봐.
    - id: s-4900-11
      speaker: Joanne
      english: I should have spoken up months ago instead of quietly resenting you both.
      korean: 나도 속으로 너희를 원망만 할 게 아니라 몇 달 전에 말했어야 했어.
      notes:
        - phrase: spoken up
          meaning: 목소리를 냈다
          explanation: speak up은 참지 않고 의견이나 불만을 밝힌다는 뜻이에요.
    - id: s-4900-12
      speaker: Ted
      english: What if I took over the weekends and we hired someone for the nights?
      korean: 주말은 내가 맡고 밤에는 사람을 쓰면 어떨까?
    - id: s-4900-13
      speaker: Phil
      english: I can pay for that, and I'll fly out for all of August.
      korean: 그 비용은 내가 낼게. 8월엔 한 달 내내 와 있고.
    - id: s-4900-14
      speaker: Joanne
      english: That would buy us some time, though it won't be enough forever.
      korean: 그러면 시간은 좀 벌겠네. 언제까지나 그걸로 되진 않겠지만.
      notes:
        - phrase: buy us some time
          meaning: 시간을 벌어 주다
          explanation: 한국어는 시간을 '번다'고 하지만 영어는 '산다'고 해요.
    - id: s-4900-15
      speaker: Ted
      english: Before we decide anything else, has anyone actually asked Mom what she wants?
      korean: 더 정하기 전에, 엄마가 뭘 원하시는지 여쭤본 사람은 있어?
    - id: s-4900-16
      speaker: Joanne
      english: No, I've been dreading it, so let's go over there and ask her together.
      korean: 아니, 엄두가 안 났어. 그러니까 다 같이 가서 여쭤보자.

- id: d-4901
  level: B2
  topic: Friends & Family
  title: My mother-in-law has a key
  voices: { Hyejin: female, Scott: male }
  sentences:
    - id: s-4901-00
      speaker: Hyejin
      english: I came out of the shower this morning and found your mother reorganizing our fridge.
      korean: 오늘 아침에 씻고 나왔더니 어머님이 우리 냉장고를 정리하고 계시더라.
    - id: s-4901-01
      speaker: Scott
      english: She means well, and you have to admit it needed doing.
      korean: 좋은 뜻으로 그러시는 거잖아. 솔직히 정리할 때도 됐었고.
      notes:
        - phrase: means well
          meaning: 뜻은 좋다
          explanation: 결과는 성가셔도 의도는 선하다고 감싸 줄 때 써요.
    - id: s-4901-02
      speaker: Hyejin
      english: That's beside the point, since we gave her that key for emergencies.
      korean: 그게 중요한 게 아니야. 그 열쇠는 비상시에 쓰시라고 드린 거잖아.
      notes:
        - phrase: beside the point
          meaning: 요점에서 벗어난
          explanation: 상대 말이 사실이더라도 지금 논점과는 상관없다고 할 때 써요.
    - id: s-4901-03
      speaker: Scott
      english: Couldn't you drop a hint the next time you two have lunch?
      korean: 다음에 둘이 점심 먹을 때 자기가 넌지시 말해 보면 안 돼?
      notes:
        - phrase: drop a hint
          meaning: 넌지시 눈치를 주다
          explanation: 대놓고 말하지 않고 상대가 알아채도록 흘린다는 뜻이에요.
    - id: s-4901-04
      speaker: Hyejin
      english: If it comes from me, I'll be the villain for the next twenty years.
      korean: 내 입에서 그 말이 나오면 난 앞으로 20년은 못된 며느리야.
    - id: s-4901-05
      speaker: Scott
      english: I just hate the thought of making her feel unwelcome now that she's alone.
      korean: 이제 혼자 계신데 반갑지 않은 손님처럼 느끼실까 봐 그래.
    - id: s-4901-06
      speaker: Hyejin
      english: I'd be genuinely happy to see her if I had a little warning.
      korean: 미리 연락만 주시면 나도 진심으로 반가울 거야.
    - id: s-4901-07
      speaker: Scott
      english: All right, I'll ask her to call first, and I'll leave your name out of it.
      korean: 알았어, 전화 먼저 하시라고 할게. 자기 얘기는 안 꺼내고.
    - id: s-4901-08
      speaker: Hyejin
      english: And invite her for Friday dinners, so it doesn't feel like we're shutting her out.
      korean: 금요일 저녁마다 오시라고도 해. 밀어내는 것처럼 느끼시지 않게.

- id: d-4902
  level: B2
  topic: Friends & Family
  title: Always the one who calls first
  voices: { Simone: female, Arjun: male }
  sentences:
    - id: s-4902-00
      speaker: Simone
      english: I stopped texting Dana first, just to see how long it would take her to notice.
      korean: 데이나가 언제쯤 눈치채나 보려고 먼저 연락하는 걸 끊어 봤어.
    - id: s-4902-01
      speaker: Arjun
      english: Judging by your face, I'm guessing the experiment hasn't gone well.
      korean: 표정을 보니 실험 결과가 안 좋은가 보네.
      notes:
        - phrase: Judging by
          meaning: ~로 보아
          explanation: 눈앞의 단서를 근거로 짐작할 때 문장 앞에 써요.
    - id: s-4902-02
      speaker: Simone
      english: It's been four months, so apparently the whole friendship was a one-way street.
      korean: 넉 달째야. 이 우정은 나 혼자만의 것이었나 봐.
      notes:
        - phrase: a one-way street
          meaning: 일방적인 관계
          explanation: 한쪽만 애쓰는 관계를 일방통행 도로에 빗댄 말이에요.
    - id: s-4902-03
      speaker: Arjun
      english: To be fair, she's failing a test she doesn't know she's taking.
      korean: 걔 입장에서 보면, 보는 줄도 모르는 시험에서 떨어지고 있는 거잖아.
    - id: s-4902-04
      speaker: Simone
      english: If she cared, wouldn't it have crossed her mind to check on me?
      korean: 마음이 있었으면 내 안부를 물을 생각이 한 번은 들지 않았을까?
      notes:
        - phrase: crossed her mind
          meaning: 생각이 스쳤다
          explanation: 생각이 주어가 되는 표현으로, 부정문이나 의문문에 많이 써요.
    - id: s-4902-05
      speaker: Arjun
      english: Possibly, or she's sitting at home wondering what she did to offend you.
      korean: 그럴 수도 있고, 자기가 뭘 잘못했나 집에서 고민 중일 수도 있지.
    - id: s-4902-06
      speaker: Arjun
      english: Didn't she drive six hours when your father was in the hospital?
      korean: 너희 아버지 입원하셨을 때 여섯 시간 운전해서 오지 않았어?
    - id: s-4902-07
      speaker: Simone
      english: She did. She's great in a crisis and hopeless the rest of the time.
      korean: 그랬지. 큰일 있을 땐 최고인데 평소엔 영 꽝이야.
    - id: s-4902-08
      speaker: Arjun
      english: Then I'd tell her it bothers you before you write her off.
      korean: 그럼 나라면 인연 끊기 전에 서운하다고 말부터 해 보겠어.
      notes:
        - phrase: write her off
          meaning: 가망 없다고 단념하다
          explanation: 못 받을 돈을 장부에서 지운다는 뜻에서 나와 사람에게도 써요.

- id: d-4903
  level: B2
  topic: Friends & Family
  title: Asking Dad for the car keys
  voices: { Teresa: female, Dad: male }
  sentences:
    - id: s-4903-00
      speaker: Teresa
      english: Dad, I couldn't help noticing there's another dent in the side of the car.
      korean: 아버지, 보려고 본 건 아닌데 차 옆에 찌그러진 데가 또 생겼던데요.
      notes:
        - phrase: couldn't help noticing
          meaning: 눈에 띄지 않을 수 없었다
          explanation: 껄끄러운 얘기를 조심스럽게 꺼낼 때 쓰는 말머리예요.
    - id: s-4903-01
      speaker: Dad
      english: If you've got something to say, I'd rather you didn't beat around the bush.
      korean: 할 말 있으면 빙빙 돌리지 말고 해라.
      notes:
        - phrase: beat around the bush
          meaning: 빙빙 돌려 말하다
          explanation: 사냥감이 숨은 덤불의 주변만 두드린다는 데서 나왔어요.
    - id: s-4903-02
      speaker: Teresa
      english: All right, I think it might be time for you to stop driving.
      korean: 네, 이제 운전을 그만하실 때가 된 것 같아요.
    - id: s-4903-03
      speaker: Dad
      english: I've been driving for sixty years, and I'm the one who taught you.
      korean: 내가 운전한 지 60년이다. 너한테 운전을 가르친 것도 나고.
    - id: s-4903-04
      speaker: Teresa
      english: You also taught me never to get behind the wheel if I wasn't sure.
      korean: 자신 없으면 절대 운전대 잡지 말라고도 가르치셨잖아요.
      notes:
        - phrase: get behind the wheel
          meaning: 운전대를 잡다
          explanation: 운전대는 handle이 아니라 steering wheel이고, 줄여서 wheel이라고 해요.
    - id: s-4903-05
      speaker: Dad
      english: Do you have any idea what it's like to need a ride just to buy milk?
      korean: 우유 하나 사러 가는 데도 부탁을 해야 하는 심정을 네가 아니?
    - id: s-4903-06
      speaker: Teresa
      english: No, I don't, and I hate being the one to take that away from you.
      korean: 모르죠. 그리고 그걸 빼앗는 사람이 저라는 게 너무 싫어요.
    - id: s-4903-07
      speaker: Dad
      english: The truth is, I never saw that post, and it could have been a child.
      korean: 사실 그 기둥이 아예 안 보였다. 그게 아이였을 수도 있었지.
    - id: s-4903-08
      speaker: Dad
      english: Just let me be the one who tells your brother it was my decision.
      korean: 네 오빠한테는 내가 결정한 거라고 내 입으로 말하게 해 다오.

- id: d-4904
  level: B2
  topic: Friends & Family
  title: Doubts about a friend's fiancé
  voices: { Lamar: male, Becca: female }
  sentences:
    - id: s-4904-00
      speaker: Becca
      english: You've been awfully quiet ever since I told you Derek and I were engaged.
      korean: 데릭이랑 약혼했다고 말한 뒤로 너 유난히 말이 없다.
    - id: s-4904-01
      speaker: Lamar
      english: I may be out of line here, so I'll only say this once.
      korean: 주제넘은 소리일 수도 있으니까 딱 한 번만 말할게.
      notes:
        - phrase: out of line
          meaning: 선을 넘은
          explanation: 참견하기 전에 may be와 함께 쓰면 조심스러운 태도가 전해져요.
    - id: s-4904-02
      speaker: Lamar
      english: He puts you down in front of people, and you've started apologizing for everything.
      korean: 그 사람은 남들 앞에서 널 깎아내리고, 넌 무슨 일에든 사과부터 하게 됐어.
      notes:
        - phrase: puts you down
          meaning: 너를 깎아내리다
          explanation: 말로 상대를 초라하게 만든다는 뜻이에요. 그런 말은 a put-down이라고 해요.
    - id: s-4904-03
      speaker: Becca
      english: That's just his sense of humor, and you don't see how he is at home.
      korean: 그냥 그 사람 농담 방식이야. 집에서 어떤지는 네가 모르잖아.
    - id: s-4904-04
      speaker: Lamar
      english: That's true, and nothing would please me more than being proven wrong.
      korean: 맞아. 내가 틀린 거라면 그보다 좋을 게 없지.
    - id: s-4904-05
      speaker: Becca
      english: I was hoping that you, of all people, would be happy for me.
      korean: 다른 사람은 몰라도 너는 기뻐해 줄 줄 알았어.
      notes:
        - phrase: of all people
          meaning: 다른 사람도 아니고
          explanation: 가장 믿었거나 뜻밖인 사람임을 강조할 때 그 사람 바로 뒤에 붙여요.
    - id: s-4904-06
      speaker: Lamar
      english: If you marry him, I'll be in the front row, clapping the loudest.
      korean: 네가 결혼하면 맨 앞줄에서 제일 크게 박수 칠 거야.
    - id: s-4904-07
      speaker: Lamar
      english: I just need you to know my door is open, no questions asked.
      korean: 다만 언제든 나한테 와도 된다는 것만 알아 둬. 아무것도 안 물을게.
    - id: s-4904-08
      speaker: Becca
      english: I heard you, but I think I'd like to go home now.
      korean: 무슨 말인지는 알았어. 근데 나 이제 집에 가고 싶다.

- id: d-4905
  level: B2
  topic: Friends & Family
  title: We've decided not to have children
  voices: { Mom: female, Elliot: male }
  sentences:
    - id: s-4905-00
      speaker: Mom
      english: I've been holding on to your old crib, in case you need it someday.
      korean: 언젠가 필요할까 싶어서 네 아기 침대를 여태 안 버리고 있단다.
      notes:
        - phrase: holding on to
          meaning: 버리지 않고 간직하는
          explanation: 물건뿐 아니라 희망이나 기억을 놓지 않을 때도 써요.
    - id: s-4905-01
      speaker: Elliot
      english: Mom, I don't want to get your hopes up. We've decided not to have kids.
      korean: 엄마, 괜히 기대하실까 봐 말씀드리는데 저희 아이는 안 갖기로 했어요.
      notes:
        - phrase: get your hopes up
          meaning: 기대를 품게 하다
          explanation: 실망할 수 있는 일을 두고 주로 부정문으로 써요.
    - id: s-4905-02
      speaker: Mom
      english: Plenty of people say that at your age and then live to regret it.
      korean: 네 나이엔 그렇게 말해 놓고 나중에 후회하는 사람이 많아.
    - id: s-4905-03
      speaker: Elliot
      english: We might, but fear of regret doesn't seem like a good reason to become parents.
      korean: 그럴 수도 있죠. 그래도 후회할까 봐 부모가 되는 건 아닌 것 같아요.
    - id: s-4905-04
      speaker: Mom
      english: I can't help wondering whether we made it look miserable when you were young.
      korean: 너 어릴 때 우리가 애 키우는 걸 불행해 보이게 했나 자꾸 그런 생각이 드는구나.
    - id: s-4905-05
      speaker: Elliot
      english: On the contrary, you showed me how much it takes to do it right.
      korean: 오히려 제대로 키우려면 얼마나 많은 게 필요한지 보여 주셨죠.
      notes:
        - phrase: On the contrary
          meaning: 오히려 그 반대로
          explanation: 상대 말을 부정할 때 써요. 두 가지를 견주는 on the other hand와 달라요.
    - id: s-4905-06
      speaker: Mom
      english: I'll respect it, but you'll have to give me time to come to terms with it.
      korean: 존중은 하마. 하지만 받아들일 시간은 좀 줘야 한다.
      notes:
        - phrase: come to terms with
          meaning: ~을 받아들이게 되다
          explanation: 힘든 현실을 시간을 들여 인정해 가는 과정을 말해요.
    - id: s-4905-07
      speaker: Elliot
      english: Take all the time you need, and the crib can stay where it is.
      korean: 천천히 하셔도 돼요. 침대도 그대로 두시고요.

- id: d-4906
  level: B2
  topic: Friends & Family
  title: That's not an apology
  voices: { Grant: male, Lydia: female }
  sentences:
    - id: s-4906-00
      speaker: Grant
      english: Look, I'm sorry if you took what I said the wrong way.
      korean: 저기, 내 말을 기분 나쁘게 받아들였다면 미안해.
    - id: s-4906-01
      speaker: Lydia
      english: That's not an apology. That's just a polite way of blaming me.
      korean: 그건 사과가 아니라 점잖게 내 탓을 하는 거잖아.
    - id: s-4906-02
      speaker: Grant
      english: Fair enough. What I said was cruel, and I had no business saying it.
      korean: 맞는 말이야. 내가 한 말은 심했고, 내가 할 소리도 아니었어.
      notes:
        - phrase: had no business saying
          meaning: 말할 자격이 없었다
          explanation: have no business 뒤에 -ing를 쓰면 그럴 권리나 이유가 없다는 뜻이에요.
    - id: s-4906-03
      speaker: Lydia
      english: Thank you. That one I can actually accept.
      korean: 고마워. 그런 사과라면 받을 수 있어.

- id: d-4907
  level: B2
  topic: Friends & Family
  title: Who gets Grandma's piano?
  voices: { Vince: male, Naomi: female }
  sentences:
    - id: s-4907-00
      speaker: Vince
      english: I can't believe we divided up an entire house and we're stuck on the piano.
      korean: 집 한 채 살림을 다 나눠 놓고 피아노에서 막히다니 어이가 없다.
    - id: s-4907-01
      speaker: Naomi
      english: With all due respect, you haven't touched a key since you were nine.
      korean: 미안하지만 오빠는 아홉 살 이후로 건반에 손도 안 댔잖아.
      notes:
        - phrase: With all due respect
          meaning: 이런 말 하긴 그렇지만
          explanation: 공손해 보이지만 뒤에는 거의 늘 날카로운 반론이 와요.
    - id: s-4907-02
      speaker: Vince
      english: It's not about playing it. It's about the sentimental value.
      korean: 치려고 그러는 게 아니라 추억이 담겨 있어서 그래.
      notes:
        - phrase: sentimental value
          meaning: 추억이 담긴 가치
          explanation: 값으로 따질 수 없고 나에게만 소중한 물건을 두고 써요.
    - id: s-4907-03
      speaker: Vince
      english: I used to hide under there whenever Mom and Dad were fighting.
      spoken: I yoost to hide under there whenever Mom and Dad were fighting.
      korean: 엄마 아빠 싸우실 때마다 난 할머니 댁에 가서 그 밑에 숨었어.
    - id: s-4907-04
      speaker: Vince
      english: Grandma would just keep playing and pretend not to know I was there.
      korean: 할머니는 내가 있는 걸 모르는 척 계속 피아노만 치셨고.
      notes:
        - phrase: would just keep playing
          meaning: 그냥 계속 치곤 했다
          explanation: 이 would는 가정이 아니라 과거에 되풀이되던 일을 회상할 때 써요.
    - id: s-4907-05
      speaker: Naomi
      english: I had no idea, and here I was thinking you planned to sell it.
      korean: 전혀 몰랐어. 그것도 모르고 난 오빠가 팔려는 줄 알았네.
    - id: s-4907-06
      speaker: Vince
      english: Still, she'd hate the thought of it gathering dust in my living room.
      korean: 그래도 우리 집 거실에서 먼지만 쌓이는 건 할머니가 싫어하실 거야.
    - id: s-4907-07
      speaker: Naomi
      english: Then let me keep it, and come over whenever you want to hear it.
      korean: 그럼 내가 갖고 있을 테니까 듣고 싶을 때 언제든 와.
    - id: s-4907-08
      speaker: Vince
      english: Only on the condition that you learn that waltz she always played.
      korean: 할머니가 늘 치시던 그 왈츠를 네가 배운다는 조건으로.

- id: d-4908
  level: B2
  topic: Friends & Family
  title: Happy for him, mostly
  voices: { Rohan: male, Celia: female }
  sentences:
    - id: s-4908-00
      speaker: Rohan
      english: My best friend just got everything he's ever wanted, and I feel strangely awful.
      korean: 제일 친한 친구가 바라던 걸 다 이뤘는데 이상하게 기분이 엉망이야.
    - id: s-4908-01
      speaker: Celia
      english: You can be thrilled for him and still wish it had happened to you.
      korean: 진심으로 기뻐하면서도 그게 내 일이었으면 할 수 있는 거야.
    - id: s-4908-02
      speaker: Rohan
      english: Doesn't that make me a pretty poor excuse for a friend?
      korean: 그러면 난 친구라고 하기도 민망한 놈 아니야?
      notes:
        - phrase: poor excuse for
          meaning: ~라고 하기도 민망한 것
          explanation: 여기서 excuse는 변명이 아니라 이름값을 못 하는 형편없는 예를 뜻해요.
    - id: s-4908-03
      speaker: Celia
      english: Only if you let it keep you from showing up to celebrate.
      korean: 그것 때문에 축하 자리에 안 나간다면 그렇겠지.

- id: d-4909
  level: B2
  topic: Friends & Family
  title: Two homes, two sets of rules
  voices: { Dawn: female, Marcus: male }
  sentences:
    - id: s-4909-00
      speaker: Dawn
      english: Do you have a minute before you go, while Ellie's getting her things?
      korean: 엘리가 짐 챙기는 동안 가기 전에 잠깐 얘기 좀 할 수 있어?
    - id: s-4909-01
      speaker: Marcus
      english: If this is about last weekend's bedtime, I can explain what happened.
      korean: 지난 주말에 늦게 재운 것 때문이면 설명할 수 있어.
    - id: s-4909-02
      speaker: Dawn
      english: She comes home exhausted, and then I have to be the bad guy all week.
      korean: 애가 녹초가 돼서 오면 일주일 내내 악역은 내가 해야 하잖아.
      notes:
        - phrase: the bad guy
          meaning: 악역
          explanation: 싫은 소리를 도맡는 사람을 뜻하고, 여성에게도 그대로 써요.
    - id: s-4909-03
      speaker: Marcus
      english: I only get four days a month, and I don't want to spend them nagging.
      korean: 한 달에 고작 나흘 보는데 그걸 잔소리로 보내고 싶진 않아.
      notes:
        - phrase: nagging
          meaning: 잔소리하는
          explanation: 같은 말을 되풀이하며 들볶는다는 부정적인 느낌이 있어요.
    - id: s-4909-04
      speaker: Dawn
      english: I get that, but she told me you let her skip her reading altogether.
      korean: 그건 이해해. 근데 책 읽기를 아예 안 해도 된다고 했다며.
    - id: s-4909-05
      speaker: Marcus
      english: That's funny, because she told me you'd said it was optional on weekends.
      korean: 이상하네. 나한테는 엄마가 주말엔 안 해도 된다고 했다던데.
      notes:
        - phrase: That's funny
          meaning: 그거 이상하네
          explanation: 웃기다는 뜻이 아니라 앞뒤가 안 맞을 때 하는 말이에요.
    - id: s-4909-06
      speaker: Dawn
      english: I said no such thing. Did you tell her she could get her ears pierced?
      korean: 그런 말 한 적 없어. 혹시 귀 뚫어도 된다고 했어?
    - id: s-4909-07
      speaker: Marcus
      english: Only because she swore that you were already on board.
      korean: 엄마는 벌써 찬성했다고 애가 하도 장담해서 그런 거지.
      notes:
        - phrase: on board
          meaning: 찬성하는
          explanation: 같은 배에 탔다는 데서 나와 계획에 동의한다는 뜻으로 써요.
    - id: s-4909-08
      speaker: Dawn
      english: So our nine-year-old has been playing us against each other for months.
      korean: 그러니까 아홉 살짜리가 몇 달째 우리 사이에서 머리를 굴린 거네.
      notes:
        - phrase: playing us against each other
          meaning: 우리 사이를 이용하는
          explanation: 양쪽을 맞붙여 놓고 가운데서 이득을 챙긴다는 뜻이에요.
    - id: s-4909-09
      speaker: Marcus
      english: I know I should be furious, but part of me is a little impressed.
      korean: 화내야 하는 건 아는데 한편으론 좀 감탄스럽다.
      notes:
        - phrase: part of me
          meaning: 마음 한편으로는
          explanation: 두 가지 감정이 섞여 있을 때 그중 하나를 꺼내는 말이에요.
    - id: s-4909-10
      speaker: Dawn
      english: She wouldn't have gotten away with it if we actually talked to each other.
      korean: 우리가 서로 대화만 했어도 안 통했을 텐데.
    - id: s-4909-11
      speaker: Marcus
      english: I've been avoiding your calls because they used to end in a fight.
      spoken: I've been avoiding your calls because they yoost to end in a fight.
      korean: 통화만 하면 싸움으로 끝나곤 해서 전화를 피했어.
    - id: s-4909-12
      speaker: Dawn
      english: We were a lousy couple, but there's no reason we can't be a decent team.
      korean: 부부로는 엉망이었어도 괜찮은 팀이 못 될 이유는 없잖아.
    - id: s-4909-13
      speaker: Marcus
      english: How about a quick call every Thursday, strictly about Ellie, to compare notes?
      korean: 목요일마다 짧게 통화하면서 서로 들은 얘기를 확인해 보는 건 어때? 딱 엘리 얘기만.
      notes:
        - phrase: compare notes
          meaning: 아는 것을 서로 맞춰 보다
          explanation: 실제 메모가 없어도 각자 들은 정보나 의견을 나눌 때 써요.
    - id: s-4909-14
      speaker: Dawn
      english: That works, provided bedtime is nine o'clock at both houses.
      korean: 좋아. 두 집 다 아홉 시에 재운다는 조건이면.
    - id: s-4909-15
      speaker: Marcus
      english: Agreed. Here she comes. Should we break the news together?
      korean: 동의해. 저기 나오네. 같이 얘기해 줄까?
    - id: s-4909-16
      speaker: Dawn
      english: Yes, and for once, I'd like you to do the talking.
      korean: 응, 그리고 이번만큼은 직접 말해 줬으면 좋겠어.

- id: d-4910
  level: B2
  topic: Friends & Family
  title: Family isn't something you pick
  voices: { Ingrid: female, Cole: male }
  sentences:
    - id: s-4910-00
      speaker: Ingrid
      english: If we weren't related, do you think we would have ended up being friends?
      korean: 우리가 남매가 아니었어도 친구가 됐을까?
    - id: s-4910-01
      speaker: Cole
      english: Not in a million years, which is why I'm glad nobody gave us a choice.
      korean: 절대 아니지. 그래서 우리한테 선택권이 없었던 게 다행이야.
      notes:
        - phrase: Not in a million years
          meaning: 절대 그럴 리 없다
          explanation: 백만 년이 지나도 아니라는 과장으로, never를 익살스럽게 강조해요.

- id: d-4911
  level: B2
  topic: Friends & Family
  title: Posting pictures of the grandkids
  voices: { Tomas: male, Mom: female }
  sentences:
    - id: s-4911-00
      speaker: Tomas
      english: Mom, would you mind taking down the pictures you posted of Mila yesterday?
      korean: 엄마, 어제 올리신 밀라 사진 좀 내려 주실 수 있어요?
      notes:
        - phrase: taking down
          meaning: (게시물을) 내리는
          explanation: 벽에서 떼어 낸다는 뜻이 온라인 게시물로 넓어졌어요.
    - id: s-4911-01
      speaker: Mom
      english: Since when is it a crime to show off my own granddaughter?
      korean: 내 손녀 자랑하는 게 언제부터 죄가 됐니?
      notes:
        - phrase: Since when
          meaning: 언제부터
          explanation: 시점을 묻는 게 아니라 납득이 안 된다고 따지는 말이에요.
    - id: s-4911-02
      speaker: Tomas
      english: It isn't, but we'd like her to have a say once she's old enough.
      korean: 죄는 아니죠. 그래도 애가 크면 직접 결정하게 해 주고 싶어요.
      notes:
        - phrase: have a say
          meaning: 발언권이 있다
          explanation: 여기서 say는 명사로, 결정에 의견을 낼 권리를 뜻해요.
    - id: s-4911-03
      speaker: Mom
      english: It's only my friends who see them, and they've known you all your life.
      korean: 보는 사람이라야 내 친구들뿐이고, 다 널 평생 봐 온 사람들이야.
    - id: s-4911-04
      speaker: Tomas
      english: You have nine hundred followers, and I doubt you've met half of them.
      korean: 엄마 팔로워가 구백 명인데 그중 절반도 안 만나 보셨을걸요.
    - id: s-4911-05
      speaker: Mom
      english: I suppose it's my way of feeling involved when you live so far away.
      korean: 너희가 멀리 사니까 그렇게라도 함께하는 기분을 내고 싶었나 보다.
    - id: s-4911-06
      speaker: Tomas
      english: I hadn't thought of it that way, and we really should call more often.
      korean: 그렇게는 생각 못 했어요. 저희가 전화를 더 자주 드려야겠네요.
    - id: s-4911-07
      speaker: Tomas
      english: What if I mailed you some prints every month to show people in person?
      korean: 만나는 분들께 보여 드리게 매달 사진을 뽑아 보내 드리면 어때요?
    - id: s-4911-08
      speaker: Mom
      english: I'd like that, and I'll delete the post as soon as we hang up.
      korean: 그러면 좋겠구나. 게시물은 전화 끊는 대로 지우마.

- id: d-4912
  level: B2
  topic: Friends & Family
  title: When the favors never end
  voices: { Bao: male, Kristin: female }
  sentences:
    - id: s-4912-00
      speaker: Kristin
      english: Why are you driving Nick to the airport at four when you clearly don't want to?
      korean: 가기 싫은 게 뻔한데 왜 새벽 네 시에 닉을 공항에 데려다줘?
    - id: s-4912-01
      speaker: Bao
      english: He put me on the spot, and yes came out before I could think.
      korean: 갑자기 대놓고 부탁하는 바람에 생각할 틈도 없이 알았다고 해 버렸어.
      notes:
        - phrase: put me on the spot
          meaning: 나를 난처하게 했다
          explanation: 그 자리에서 바로 답해야 하는 곤란한 상황에 몰아넣었다는 뜻이에요.
    - id: s-4912-02
      speaker: Kristin
      english: Next time, say you'll get back to him, and then decide in peace.
      korean: 다음엔 나중에 답 주겠다고 하고 차분하게 결정해.
    - id: s-4912-03
      speaker: Bao
      english: That's good advice. Any chance you'd come along to keep me awake?
      korean: 좋은 조언이네. 혹시 나 안 졸게 같이 가 줄 수 있어?
    - id: s-4912-04
      speaker: Kristin
      english: Let me get back to you on that.
      korean: 그건 나중에 답 줄게.
      notes:
        - phrase: get back to you
          meaning: 나중에 답을 주다
          explanation: 즉답을 피할 때 쓰고, 때로는 완곡한 거절로도 들려요.

- id: d-4913
  level: B2
  topic: Friends & Family
  title: A half brother we never knew about
  voices: { Renata: female, Lou: male }
  sentences:
    - id: s-4913-00
      speaker: Renata
      english: You'd better sit down, because that ancestry test turned up something unexpected.
      korean: 좀 앉아 봐. 그 유전자 검사에서 생각지도 못한 게 나왔어.
      notes:
        - phrase: turned up
          meaning: 찾아냈다
          explanation: 조사나 검색을 하다 뜻밖의 사실이 드러났을 때 써요.
    - id: s-4913-01
      speaker: Renata
      english: Unless there's been a mistake, we have a half brother living in Ohio.
      korean: 착오가 아니라면 오하이오에 우리 이복형제가 살고 있어.
    - id: s-4913-02
      speaker: Lou
      english: Are you telling me Dad was leading some kind of double life?
      korean: 아버지가 두 집 살림이라도 하셨다는 거야?
    - id: s-4913-03
      speaker: Renata
      english: Let's not jump to conclusions, since he was born years before our parents met.
      korean: 속단하진 말자. 부모님이 만나기 몇 년 전에 태어난 사람이야.
      notes:
        - phrase: jump to conclusions
          meaning: 속단하다
          explanation: 근거를 건너뛰고 결론으로 뛰어간다는 그림이에요. 보통 복수형으로 써요.
    - id: s-4913-04
      speaker: Renata
      english: For all we know, Dad might never have been told about him.
      korean: 어쩌면 아버지는 그런 아들이 있는 줄도 모르셨을 수 있어.
      notes:
        - phrase: For all we know
          meaning: 어쩌면 ~일지도 모른다
          explanation: 아는 게 거의 없어서 어떤 가능성도 배제할 수 없을 때 써요.
    - id: s-4913-05
      speaker: Lou
      english: Part of me thinks we should leave it alone, for Mom's sake.
      korean: 엄마를 생각하면 그냥 덮어 둬야 하나 싶기도 해.
    - id: s-4913-06
      speaker: Renata
      english: He's already written, and all he's asking for is a photograph of his father.
      korean: 벌써 연락이 왔어. 바라는 건 아버지 사진 한 장뿐이래.
    - id: s-4913-07
      speaker: Lou
      english: Imagine going fifty years without knowing what your own father looked like.
      korean: 50년을 자기 아버지 얼굴도 모르고 살았다니.
    - id: s-4913-08
      speaker: Lou
      english: Send him the one on the fishing boat, where Dad's laughing.
      korean: 낚싯배에서 아버지 웃고 계신 그 사진 보내 드려.

- id: d-4914
  level: B2
  topic: Friends & Family
  title: Letting him climb
  voices: { Alicia: female, Gordon: male }
  sentences:
    - id: s-4914-00
      speaker: Alicia
      english: Gordon, you don't have to stand directly under him with your arms out.
      korean: 고든, 애 바로 밑에서 팔 벌리고 서 있을 필요는 없어.
    - id: s-4914-01
      speaker: Gordon
      english: He's six feet off the ground, and I'd never forgive myself if he fell.
      korean: 땅에서 6피트나 올라가 있잖아. 떨어지면 난 평생 자책할 거야.
    - id: s-4914-02
      speaker: Alicia
      english: Every time you shout be careful, he looks down and loses his nerve.
      korean: 자기가 조심하라고 소리칠 때마다 애가 아래를 보고 겁을 먹잖아.
      notes:
        - phrase: loses his nerve
          meaning: 겁먹고 주춤하다
          explanation: 이때 nerve는 신경이 아니라 배짱을 뜻해요.
    - id: s-4914-03
      speaker: Gordon
      english: So you'd prefer that he learn the hard way, in the emergency room?
      korean: 그럼 응급실에 가 봐야 배운다는 거야?
      notes:
        - phrase: learn the hard way
          meaning: 호되게 겪고 배우다
          explanation: 남의 충고가 아니라 쓴 경험으로 깨닫는다는 뜻이에요.
    - id: s-4914-04
      speaker: Alicia
      english: I'd prefer a scraped knee to a kid who's afraid to try anything.
      korean: 뭐든 겁내는 애가 되느니 무릎 좀 까지는 게 낫다는 거지.
    - id: s-4914-05
      speaker: Gordon
      english: Nobody was ever watching me at that age, so maybe I'm overcompensating.
      korean: 난 그 나이 때 봐 주는 사람이 없었거든. 그래서 더 유난인가 봐.
      notes:
        - phrase: overcompensating
          meaning: 지나치게 만회하려는
          explanation: 결핍이나 약점을 메우려다 반대쪽으로 과해질 때 써요.
    - id: s-4914-06
      speaker: Alicia
      english: You can still watch him. Just try doing it from this bench.
      korean: 계속 지켜봐도 돼. 다만 이 벤치에 앉아서 봐.
    - id: s-4914-07
      speaker: Gordon
      english: Fine, but I reserve the right to sprint if he so much as wobbles.
      korean: 알았어. 대신 조금이라도 휘청하면 바로 뛰어갈 거야.
    - id: s-4914-08
      speaker: Alicia
      english: Look, he's made it to the top, and you're the one he's waving at.
      korean: 봐, 꼭대기까지 갔어. 자기한테 손 흔들잖아.

- id: d-4915
  level: B2
  topic: Friends & Family
  title: Friends who have grown apart
  voices: { Yoon: male, Tamara: female }
  sentences:
    - id: s-4915-00
      speaker: Yoon
      english: I had dinner with my high school friends, and we ran out of things to say.
      korean: 고등학교 친구들이랑 저녁을 먹었는데 할 말이 떨어지더라.
    - id: s-4915-01
      speaker: Tamara
      english: Did you have a falling-out, or have you just drifted apart over the years?
      korean: 싸우기라도 했어, 아니면 세월이 가면서 그냥 멀어진 거야?
      notes:
        - phrase: drifted apart
          meaning: 서서히 멀어졌다
          explanation: 물에 떠가듯 특별한 사건 없이 소원해진 경우예요. 다퉈서 틀어진 건 falling-out이에요.
    - id: s-4915-02
      speaker: Yoon
      english: Nobody did anything wrong, which somehow makes it even sadder.
      korean: 아무도 잘못한 게 없어서 왠지 더 서글퍼.
    - id: s-4915-03
      speaker: Tamara
      english: A friendship doesn't have to last forever to have been worth having.
      korean: 영원히 가야만 소중한 우정이었던 건 아니잖아.

- id: d-4916
  level: B2
  topic: Friends & Family
  title: Not taking over the bakery
  voices: { Dad: male, Yuri: female }
  sentences:
    - id: s-4916-00
      speaker: Dad
      english: I've been thinking we should have the sign repainted with your name next to mine.
      korean: 간판을 새로 칠해서 내 이름 옆에 네 이름도 넣을까 한다.
    - id: s-4916-01
      speaker: Yuri
      english: Before you do that, there's something I should have told you a long time ago.
      korean: 그러시기 전에, 진작 말씀드렸어야 하는 게 있어요.
    - id: s-4916-02
      speaker: Yuri
      english: I don't want to take over the bakery when you retire, Dad.
      korean: 아빠, 저 아빠 은퇴하셔도 빵집 물려받고 싶지 않아요.
      notes:
        - phrase: take over
          meaning: 물려받다, 넘겨받다
          explanation: 가게나 업무의 운영을 이어받을 때 써요. 재산을 상속받는 건 inherit예요.
    - id: s-4916-03
      speaker: Dad
      english: Where is this coming from? You've always been a natural at it.
      korean: 갑자기 그게 무슨 소리냐? 넌 늘 타고난 솜씨였잖아.
      notes:
        - phrase: a natural
          meaning: 타고난 사람
          explanation: 명사로 쓰면 배우지 않아도 잘하는 사람을 뜻해요.
    - id: s-4916-04
      speaker: Yuri
      english: Being good at something isn't the same as having your heart in it.
      korean: 잘하는 거랑 마음이 가는 건 다르잖아요.
      notes:
        - phrase: having your heart in it
          meaning: 그 일에 마음이 있는 것
          explanation: 의욕이 없을 때는 My heart isn't in it이라고 해요.
    - id: s-4916-05
      speaker: Dad
      english: I got up at three for thirty years so I'd have something to leave you.
      korean: 너한테 뭐라도 남겨 주려고 30년을 새벽 세 시에 일어났다.
    - id: s-4916-06
      speaker: Yuri
      english: I know, and that's exactly why it's been so hard to bring up.
      korean: 알아요. 바로 그래서 말을 꺼내기가 그렇게 힘들었어요.
    - id: s-4916-07
      speaker: Yuri
      english: I was terrified that you'd think I was throwing it all back in your face.
      korean: 제가 그 고생을 다 내팽개친다고 생각하실까 봐 너무 무서웠어요.
    - id: s-4916-08
      speaker: Dad
      english: I won't pretend it doesn't sting. What would you do instead?
      korean: 속이 안 쓰리다고는 못 하겠구나. 그럼 뭘 하려고?
      notes:
        - phrase: sting
          meaning: 쓰리다
          explanation: 벌에 쏘인 듯 마음이 따끔하게 아플 때도 써요.
    - id: s-4916-09
      speaker: Yuri
      english: I've been accepted to a nursing program, and I have until Friday to answer.
      korean: 간호 과정에 합격했는데 금요일까지 답을 줘야 해요.
    - id: s-4916-10
      speaker: Dad
      english: And you would have turned it down just to spare my feelings?
      korean: 내 마음 상할까 봐 그걸 거절할 생각이었단 말이냐?
      notes:
        - phrase: spare my feelings
          meaning: 내 마음이 상하지 않게 하다
          explanation: spare에는 괴로운 일을 겪지 않게 해 준다는 뜻이 있어요.
    - id: s-4916-11
      speaker: Yuri
      english: If you hadn't mentioned the sign, I honestly think I might have.
      korean: 간판 얘기를 안 꺼내셨으면 솔직히 그랬을지도 몰라요.
    - id: s-4916-12
      speaker: Dad
      english: Your grandfather didn't speak to me for a year when I left his farm.
      korean: 내가 농장을 떠났을 때 네 할아버지는 1년 동안 나랑 말을 안 하셨다.
    - id: s-4916-13
      speaker: Dad
      english: I swore I'd never do that to a child of mine, and yet here I am.
      korean: 내 자식한테는 절대 안 그러겠다고 다짐해 놓고 이러고 있구나.
    - id: s-4916-14
      speaker: Yuri
      english: What will happen to the place if there's nobody to run it?
      korean: 맡을 사람이 없으면 가게는 어떻게 돼요?
    - id: s-4916-15
      speaker: Dad
      english: We'll cross that bridge when we come to it, and it's not your burden.
      korean: 그건 그때 가서 생각하자. 네가 질 짐도 아니고.
      notes:
        - phrase: cross that bridge
          meaning: 그때 가서 해결하다
          explanation: 다리에 닿으면 그때 건너자는 말로, 미리 걱정하지 말자는 뜻이에요.
    - id: s-4916-16
      speaker: Dad
      english: Now go and write to those people before I start feeling sorry for myself.
      korean: 내가 신세 한탄 시작하기 전에 얼른 가서 답장이나 보내라.

- id: d-4917
  level: B2
  topic: Friends & Family
  title: No politics at this table
  voices: { Grandma: female, Uncle Al: male, Devin: male-2 }
  sentences:
    - id: s-4917-00
      speaker: Uncle Al
      english: I'm only saying that if your generation read a newspaper, you'd vote differently.
      korean: 너희 세대가 신문만 좀 읽어도 투표를 다르게 할 거라는 말이지.
    - id: s-4917-01
      speaker: Devin
      english: I promised myself I wouldn't take the bait this year, but that's ridiculous.
      korean: 올해는 절대 안 말려들겠다고 다짐했는데 그건 말도 안 되죠.
      notes:
        - phrase: take the bait
          meaning: 도발에 넘어가다
          explanation: 물고기가 미끼를 물듯 일부러 던진 말에 발끈한다는 뜻이에요.
    - id: s-4917-02
      speaker: Grandma
      english: I did not spend two days cooking to listen to you two bicker.
      korean: 너희 둘 티격태격하는 거 들으려고 이틀 동안 음식 한 게 아니다.
      notes:
        - phrase: bicker
          meaning: 티격태격하다
          explanation: 가까운 사이에서 사소한 일로 자꾸 말다툼하는 걸 가리켜요.
    - id: s-4917-03
      speaker: Uncle Al
      english: We're just having a healthy exchange of views, Mom.
      korean: 어머니, 그냥 건전하게 의견을 나누는 중이에요.
    - id: s-4917-04
      speaker: Grandma
      english: In ten years of this, has either of you ever changed the other's mind?
      korean: 10년을 이러면서 한 번이라도 상대 생각을 바꾼 적이 있니?
    - id: s-4917-05
      speaker: Devin
      english: Not so far, although I felt I came close last Thanksgiving.
      korean: 아직은요. 작년 추수 감사절엔 거의 될 뻔했던 것 같지만요.
    - id: s-4917-06
      speaker: Grandma
      english: Then agree to disagree, or you can both finish your dinner on the porch.
      korean: 그럼 생각이 다른 걸로 하고 끝내. 아니면 둘 다 현관 밖에서 먹든가.
      notes:
        - phrase: agree to disagree
          meaning: 의견 차이를 인정하고 넘어가다
          explanation: 결론이 안 나는 논쟁을 감정 상하지 않게 끝낼 때 써요.
    - id: s-4917-07
      speaker: Uncle Al
      english: All right, truce. Are we still going fishing in the morning, kid?
      korean: 알았어요, 휴전. 너 내일 아침에 낚시는 그대로 가는 거지?
    - id: s-4917-08
      speaker: Devin
      english: Of course. Somebody has to explain the issues to you on the boat.
      korean: 그럼요. 배 위에서 누군가는 삼촌한테 설명을 해 드려야죠.

- id: d-4918
  level: B2
  topic: Friends & Family
  title: The neighbor's perfect son
  voices: { Mom: female, Kyu: male }
  sentences:
    - id: s-4918-00
      speaker: Mom
      english: I ran into Mrs. Han, and apparently her son has just been promoted again.
      korean: 한 여사를 우연히 만났는데 그 집 아들이 또 승진했다더라.
    - id: s-4918-01
      speaker: Kyu
      english: I've been living in that guy's shadow since kindergarten, and we've never even met.
      korean: 만나 본 적도 없는 그 사람 그늘에서 유치원 때부터 살고 있네요.
      notes:
        - phrase: in that guy's shadow
          meaning: 그 사람 그늘에 가려
          explanation: 늘 더 잘난 누군가와 비교당해 빛을 못 본다는 뜻이에요.
    - id: s-4918-02
      speaker: Mom
      english: If it's any consolation, I brag about you so much that she avoids me.
      korean: 위로가 될지 모르겠다만, 내가 네 자랑을 하도 해서 그이가 날 피한단다.
      notes:
        - phrase: If it's any consolation
          meaning: 위로가 될지 모르겠지만
          explanation: 속상해하는 사람에게 그나마 나은 점을 알려 줄 때 앞에 붙여요.
    - id: s-4918-03
      speaker: Kyu
      english: You might try saying some of that to my face once in a while.
      korean: 그런 말은 가끔 제 앞에서도 좀 해 보세요.

- id: d-4919
  level: B2
  topic: Friends & Family
  title: The one who remembers everything
  voices: { Meredith: female, Jorge: male }
  sentences:
    - id: s-4919-00
      speaker: Jorge
      english: I don't see why you're upset, when I do everything you ask me to.
      korean: 시키는 건 다 하는데 왜 화가 났는지 모르겠어.
    - id: s-4919-01
      speaker: Meredith
      english: That's just it. I'm tired of being the one who has to ask.
      korean: 바로 그게 문제야. 늘 내가 시켜야 한다는 게 지친다고.
      notes:
        - phrase: That's just it
          meaning: 바로 그게 문제야
          explanation: 상대가 방금 한 말이 오히려 핵심이라고 짚을 때 써요.
    - id: s-4919-02
      speaker: Meredith
      english: Who do you think keeps track of every birthday on your side of the family?
      korean: 자기네 식구들 생일을 일일이 챙기는 게 누구라고 생각해?
      notes:
        - phrase: keeps track of
          meaning: ~을 놓치지 않고 챙기다
          explanation: 날짜, 돈, 일정처럼 계속 파악해야 하는 것에 써요.
    - id: s-4919-03
      speaker: Jorge
      english: Come on, I'm perfectly capable of remembering my own mother's birthday.
      korean: 에이, 우리 엄마 생신 정도는 나도 얼마든지 기억해.
    - id: s-4919-04
      speaker: Meredith
      english: It was last Tuesday, and she absolutely loved the scarf you sent.
      korean: 지난 화요일이었어. 자기가 보낸 스카프 엄청 마음에 들어 하시더라.
    - id: s-4919-05
      speaker: Jorge
      english: So that's why she called to tell me what a thoughtful son I am.
      korean: 그래서 전화하셔서 나더러 자상한 아들이라고 하신 거구나.
    - id: s-4919-06
      speaker: Jorge
      english: Point taken. From now on, my relatives are entirely my responsibility.
      korean: 무슨 말인지 알겠어. 앞으로 우리 집 식구는 전적으로 내가 챙길게.
      notes:
        - phrase: Point taken
          meaning: 무슨 말인지 알겠어
          explanation: 반박하다가 상대의 지적이 옳다고 인정할 때 써요.
    - id: s-4919-07
      speaker: Meredith
      english: You realize that means no reminders, even if I see disaster coming?
      korean: 사고 날 게 뻔히 보여도 내가 귀띔 안 해 준다는 뜻인 거 알지?
    - id: s-4919-08
      speaker: Jorge
      english: Understood. I'll put every date in my own calendar before I go to bed.
      korean: 알았어. 자기 전에 내 달력에 날짜를 전부 적어 둘게.

- id: d-4920
  level: B2
  topic: Friends & Family
  title: Writing Dad's eulogy
  voices: { Connor: male, Maeve: female }
  sentences:
    - id: s-4920-00
      speaker: Connor
      english: I've rewritten this eulogy five times, and it still sounds like a stranger.
      korean: 추도사를 다섯 번이나 고쳐 썼는데 여전히 모르는 사람 얘기 같아.
      notes:
        - phrase: eulogy
          meaning: 추도사
          explanation: 미국 장례식에서는 가족이나 친구가 고인을 회고하는 말을 해요. '율러지'로 읽어요.
    - id: s-4920-01
      speaker: Maeve
      english: That might be because you've described Dad as patient and easygoing.
      korean: 아빠를 참을성 많고 느긋한 분이라고 써서 그런 것 같은데.
    - id: s-4920-02
      speaker: Connor
      english: I can hardly stand up there and call him the most stubborn man alive.
      korean: 거기 서서 세상에서 제일 고집 센 분이었다고 할 순 없잖아.
      notes:
        - phrase: I can hardly
          meaning: 차마 ~할 수는 없다
          explanation: 능력이 아니라 상황상 그러기 곤란하다는 뜻으로도 써요.
    - id: s-4920-03
      speaker: Maeve
      english: Why not? Everyone in that room has lost an argument to him.
      korean: 왜 안 돼? 거기 오는 사람들 다 아빠한테 말싸움 져 본 사람들인데.
    - id: s-4920-04
      speaker: Connor
      english: Remember when he drove ninety miles the wrong way rather than admit he was lost?
      korean: 길 잃은 걸 인정하기 싫어서 엉뚱한 데로 90마일 가신 거 기억나?
    - id: s-4920-05
      speaker: Maeve
      english: And then he insisted he'd been meaning to show us Delaware all along.
      korean: 그래 놓고 처음부터 델라웨어를 보여 줄 생각이었다고 우기셨지.
      notes:
        - phrase: all along
          meaning: 처음부터 쭉
          explanation: 뒤늦게 드러난 일이 실은 내내 그랬다고 할 때 써요.
    - id: s-4920-06
      speaker: Connor
      english: He was just as stubborn about us, though, and he never gave up on me.
      korean: 근데 우리 일에도 그만큼 고집스러우셨어. 날 끝까지 포기 안 하셨잖아.
      notes:
        - phrase: gave up on
          meaning: ~에 대한 기대를 접었다
          explanation: 사람을 포기한다고 할 때는 give up 뒤에 on이 필요해요.
    - id: s-4920-07
      speaker: Maeve
      english: There's your speech. Write that down before you start polishing it.
      korean: 그게 추도사네. 다듬으려 들기 전에 그대로 적어.
    - id: s-4920-08
      speaker: Connor
      english: If I can't get through it tomorrow, will you come up and finish?
      korean: 내일 내가 끝까지 못 읽으면 네가 올라와서 마저 읽어 줄래?
    - id: s-4920-09
      speaker: Maeve
      english: I'll be standing right next to you the entire time.
      korean: 처음부터 끝까지 바로 옆에 서 있을게.

- id: d-4921
  level: B2
  topic: Friends & Family
  title: Dating a friend's ex
  voices: { Zach: male, Lorena: female }
  sentences:
    - id: s-4921-00
      speaker: Zach
      english: Hypothetically speaking, how long should someone wait before asking out a friend's ex?
      korean: 그냥 가정인데, 친구 전 애인한테 데이트 신청하려면 얼마나 기다려야 할까?
      notes:
        - phrase: Hypothetically speaking
          meaning: 가령 말인데
          explanation: 사실은 자기 얘기이면서 아닌 척 떠볼 때 자주 써요.
    - id: s-4921-01
      speaker: Lorena
      english: Hypothetically, that someone should talk to Ben before he hears it through the grapevine.
      korean: 그냥 가정인데, 그 사람은 벤이 소문으로 듣기 전에 직접 말해야겠지.
      notes:
        - phrase: through the grapevine
          meaning: 소문으로
          explanation: 당사자가 아니라 사람들 입을 거쳐 전해 들었다는 뜻이에요.
    - id: s-4921-02
      speaker: Zach
      english: I never mentioned Ben, so is it really that obvious?
      korean: 벤 얘기는 꺼내지도 않았는데, 그렇게 티가 나?
    - id: s-4921-03
      speaker: Lorena
      english: You laughed at her story about parking for a full minute.
      korean: 너 걔가 주차한 얘기에 꼬박 1분을 웃었어.

- id: d-4922
  level: B2
  topic: Friends & Family
  title: Back in my childhood bedroom
  voices: { Dad: male, Whitney: female }
  sentences:
    - id: s-4922-00
      speaker: Dad
      english: Your mother and I noticed you didn't get in until after one last night.
      korean: 어젯밤에 한 시 넘어서 들어온 거 네 엄마랑 내가 다 안다.
    - id: s-4922-01
      speaker: Whitney
      english: Dad, I'm thirty-two, and until recently I was managing a team of twelve.
      korean: 아빠, 저 서른둘이에요. 얼마 전까지 열두 명짜리 팀도 이끌었고요.
    - id: s-4922-02
      speaker: Dad
      english: Be that as it may, as long as you're under this roof, we'll worry.
      korean: 그렇다 해도 이 집에 사는 한 우리는 걱정을 하게 돼 있어.
      notes:
        - phrase: Be that as it may
          meaning: 그렇다 하더라도
          explanation: 상대 말을 인정하면서도 내 입장은 그대로라고 할 때 쓰는 격식 있는 표현이에요.
    - id: s-4922-03
      speaker: Whitney
      english: You didn't lose any sleep during the ten years I lived in Chicago.
      korean: 제가 시카고에 살던 10년 동안은 잘만 주무셨잖아요.
    - id: s-4922-04
      speaker: Dad
      english: That's because we couldn't hear you not coming home from eight hundred miles away.
      korean: 800마일 밖에서는 네가 들어오는지 안 들어오는지 들리지 않았으니까.
    - id: s-4922-05
      speaker: Whitney
      english: I'm grateful you took me in, but I already feel like I'm back to square one.
      korean: 받아 주신 건 감사한데, 안 그래도 원점으로 돌아온 기분이란 말이에요.
      notes:
        - phrase: back to square one
          meaning: 원점으로 돌아온
          explanation: 그동안의 노력이 헛되어 처음부터 다시 해야 할 때 써요.
    - id: s-4922-06
      speaker: Dad
      english: Nobody here thinks you've failed. You're just getting back on your feet.
      korean: 이 집에 네가 실패했다고 생각하는 사람은 없다. 다시 일어서는 중일 뿐이지.
      notes:
        - phrase: getting back on your feet
          meaning: 다시 일어서는
          explanation: 실직이나 병을 겪은 뒤 형편을 회복한다는 뜻이에요.
    - id: s-4922-07
      speaker: Whitney
      english: How about I text if I'll be late, and you don't ask where I am?
      korean: 늦으면 문자 드릴 테니까 어디냐고는 안 물으시는 거 어때요?
    - id: s-4922-08
      speaker: Dad
      english: I can live with that, but I can't speak for your mother.
      korean: 나는 그 정도면 됐다. 네 엄마까지는 장담 못 하지만.

- id: d-4923
  level: B2
  topic: Friends & Family
  title: A father who never says it
  voices: { Seojun: male, Holly: female }
  sentences:
    - id: s-4923-00
      speaker: Seojun
      english: In thirty-five years, my father has never once told me he loves me.
      korean: 35년 동안 아버지는 나한테 사랑한다는 말을 한 번도 안 하셨어.
      notes:
        - phrase: never once
          meaning: 단 한 번도
          explanation: never에 once를 더해 예외가 없었음을 힘주어 말해요.
    - id: s-4923-01
      speaker: Holly
      english: Isn't he the one who secretly checks your tires every time we visit?
      korean: 우리가 찾아뵐 때마다 몰래 자기 차 타이어 봐 주시는 분 아니야?
    - id: s-4923-02
      speaker: Seojun
      english: Yes, and then he stands in the driveway until we're out of sight.
      korean: 맞아. 그러고는 우리가 안 보일 때까지 집 앞에 서 계시지.
    - id: s-4923-03
      speaker: Holly
      english: Then I'd say he's been telling you all along, just not in so many words.
      korean: 그럼 계속 말씀하고 계셨던 거네. 말로 하지 않으셨을 뿐이지.
      notes:
        - phrase: not in so many words
          meaning: 꼭 그 말로 한 건 아니지만
          explanation: 직접 말하지는 않았어도 뜻은 분명히 전했다는 표현이에요.

- id: d-4924
  level: B2
  topic: Friends & Family
  title: The friend without kids
  voices: { Janelle: female, Pete: male }
  sentences:
    - id: s-4924-00
      speaker: Janelle
      english: Don't take this the wrong way, but I miss talking to you about anything but naps.
      korean: 오해하진 말고 들어. 너랑 낮잠 말고 다른 얘기 하던 때가 그리워.
    - id: s-4924-01
      speaker: Pete
      english: I know I've become unbearable, but the twins are literally all I do.
      korean: 내가 지겨운 사람 된 건 아는데, 정말 하루 종일 쌍둥이 보는 게 전부라서.
    - id: s-4924-02
      speaker: Janelle
      english: I changed careers in March, and you still haven't asked me about it.
      korean: 나 3월에 직업 바꿨는데 너 아직 한 번도 안 물어봤어.
    - id: s-4924-03
      speaker: Pete
      english: That's inexcusable, and I've been so wrapped up in my own life that I missed it.
      korean: 변명의 여지가 없다. 내 생활에 파묻혀서 그걸 놓쳤네.
      notes:
        - phrase: wrapped up in
          meaning: ~에 파묻힌
          explanation: 한 가지에 정신이 팔려 주변을 못 본다는 뜻이에요.
    - id: s-4924-04
      speaker: Pete
      english: For what it's worth, I assumed you'd moved on to more interesting friends.
      korean: 이런 말이 의미 있을진 몰라도, 난 네가 더 재밌는 친구들한테 간 줄 알았어.
      notes:
        - phrase: For what it's worth
          meaning: 도움이 될진 모르겠지만
          explanation: 상대가 어떻게 받아들이든 내 생각을 덧붙여 둘 때 써요.
    - id: s-4924-05
      speaker: Janelle
      english: I stopped inviting you out because I didn't want to rub it in.
      korean: 못 나오는 너 약 올리는 것 같아서 안 부른 거야.
      notes:
        - phrase: rub it in
          meaning: 염장을 지르다
          explanation: 상대가 이미 속상해하는 일을 자꾸 상기시킨다는 뜻이에요.
    - id: s-4924-06
      speaker: Pete
      english: I can't do late nights, but I push a stroller around the lake every morning.
      korean: 밤늦게는 안 되지만 아침마다 유모차 끌고 호수를 돌긴 해.
    - id: s-4924-07
      speaker: Janelle
      english: I'm not a morning person, but I'm willing to make an exception.
      korean: 난 아침형 인간은 아니지만 예외로 해 줄 마음은 있어.
    - id: s-4924-08
      speaker: Pete
      english: Great, and start from the beginning, because I want the whole story.
      korean: 좋아. 처음부터 얘기해 줘. 하나도 빼지 말고 듣고 싶으니까.

- id: d-4925
  level: B2
  topic: Friends & Family
  title: Mom has met someone
  voices: { Mom: female, Russell: male }
  sentences:
    - id: s-4925-00
      speaker: Mom
      english: I've been seeing someone from my walking group, and I'd like you to meet him.
      korean: 걷기 모임에서 알게 된 분을 만나고 있는데, 너도 한번 봤으면 좋겠구나.
      notes:
        - phrase: seeing someone
          meaning: 만나는 사람이 있는
          explanation: 진행형으로 쓰면 누군가와 교제 중이라는 뜻이 돼요.
    - id: s-4925-01
      speaker: Russell
      english: Isn't this all a little sudden, with Dad gone only three years?
      korean: 아버지 가신 지 3년밖에 안 됐는데 좀 갑작스럽지 않아요?
    - id: s-4925-02
      speaker: Mom
      english: Three years is a lot of dinners to eat standing over the sink.
      korean: 3년이면 싱크대 앞에 서서 혼자 때운 저녁이 꽤 많단다.
    - id: s-4925-03
      speaker: Russell
      english: How do you know he isn't just trying to take advantage of you?
      korean: 그분이 어머니를 이용하려는 게 아닌지 어떻게 아세요?
      notes:
        - phrase: take advantage of
          meaning: ~를 이용해 먹다
          explanation: 기회에 쓰면 좋은 뜻이지만 사람에게 쓰면 악용한다는 뜻이에요.
    - id: s-4925-04
      speaker: Mom
      english: Give me some credit, Russell. I was a good judge of character before you were born.
      korean: 러셀, 엄마를 좀 믿어라. 너 태어나기 전부터 사람 보는 눈은 있었어.
      notes:
        - phrase: Give me some credit
          meaning: 나를 좀 인정해 줘
          explanation: 상대가 내 판단력을 낮춰 볼 때 항의하는 말이에요.
    - id: s-4925-05
      speaker: Russell
      english: I guess I just can't picture another man sitting in Dad's chair.
      korean: 아버지 의자에 다른 사람이 앉는 게 상상이 안 돼서 그런가 봐요.
    - id: s-4925-06
      speaker: Mom
      english: Neither can I, and Harold still keeps his wife's coat by the door.
      korean: 나도 그래. 해럴드도 아직 부인 외투를 문 옆에 걸어 두고 산단다.
    - id: s-4925-07
      speaker: Mom
      english: We're not replacing anyone. We're just keeping each other company.
      korean: 누구를 대신하려는 게 아니라 서로 곁에 있어 주는 것뿐이야.
    - id: s-4925-08
      speaker: Russell
      english: Then let's start with lunch somewhere, and I'll try to keep an open mind.
      korean: 그럼 밖에서 점심부터 해요. 저도 마음을 열어 보도록 할게요.

- id: d-4926
  level: B2
  topic: Friends & Family
  title: Holding a grudge
  voices: { Nell: female, Grandpa: male }
  sentences:
    - id: s-4926-00
      speaker: Nell
      english: Grandpa, why haven't you and your brother spoken in over twenty years?
      korean: 할아버지, 작은할아버지랑은 왜 20년 넘게 말을 안 하세요?
    - id: s-4926-01
      speaker: Grandpa
      english: I'm ashamed to say I can no longer remember what set it off.
      korean: 부끄럽지만 뭐 때문에 시작됐는지 이제 기억도 안 난다.
    - id: s-4926-02
      speaker: Nell
      english: That seems like an awfully long time to hold a grudge over nothing.
      korean: 이유도 없이 앙금을 품고 계시기엔 너무 긴 시간 같은데요.
      notes:
        - phrase: hold a grudge
          meaning: 앙금을 품다
          explanation: 오래도록 용서하지 않는다는 뜻으로, '뒤끝 있다'에 가까워요.
    - id: s-4926-03
      speaker: Grandpa
      english: I suppose we've each been waiting for the other to make the first move.
      korean: 서로 상대가 먼저 손 내밀기만 기다린 게지.
      notes:
        - phrase: make the first move
          meaning: 먼저 다가가다
          explanation: 화해나 연애에서 먼저 행동에 나선다는 뜻이에요.
    - id: s-4926-04
      speaker: Nell
      english: I happen to have his number, in case you're getting tired of waiting.
      korean: 기다리기 지치셨을까 봐 말씀드리는데, 저한테 마침 번호가 있어요.

- id: d-4927
  level: B2
  topic: Friends & Family
  title: Worried about a friend who's fine
  voices: { Shauna: female, Miles: male, Ravi: male-2 }
  sentences:
    - id: s-4927-00
      speaker: Miles
      english: Why do I get the feeling this isn't really about trying Ravi's new grill?
      korean: 왜 라비네 새 그릴 써 보자고 부른 게 아닌 것 같지?
    - id: s-4927-01
      speaker: Shauna
      english: You haven't been yourself lately, and we didn't know how else to get you here.
      korean: 너 요즘 너답지 않아서. 달리 불러낼 방법을 모르겠더라.
      notes:
        - phrase: haven't been yourself
          meaning: 평소의 너 같지 않다
          explanation: 기운이 없거나 달라 보이는 사람을 비난 없이 걱정하는 말이에요.
    - id: s-4927-02
      speaker: Miles
      english: I appreciate the concern, but I've just had a lot on my plate.
      korean: 걱정은 고마운데 그냥 신경 쓸 일이 많았을 뿐이야.
      notes:
        - phrase: a lot on my plate
          meaning: 감당할 일이 많은
          explanation: 접시에 음식이 넘치듯 할 일과 걱정이 쌓였다는 뜻이에요.
    - id: s-4927-03
      speaker: Ravi
      english: You've been saying that since January, and you've stopped answering the door.
      korean: 1월부터 그 소리잖아. 이젠 찾아가도 문도 안 열어 주고.
    - id: s-4927-04
      speaker: Miles
      english: What do you want me to say, that I can barely get out of bed?
      korean: 무슨 말이 듣고 싶은데? 침대에서 일어나기도 힘들다고?
    - id: s-4927-05
      speaker: Shauna
      english: If that's the truth, then yes, that's exactly what we want to hear.
      korean: 그게 사실이면, 그래, 바로 그 말이 듣고 싶어.
    - id: s-4927-06
      speaker: Miles
      english: You both have your own problems, and I didn't want to drag you down.
      korean: 너희도 각자 힘든 게 있는데 나까지 처지게 만들기 싫었어.
      notes:
        - phrase: drag you down
          meaning: 너희까지 처지게 하다
          explanation: 내 문제로 남의 기분이나 형편까지 끌어내린다는 뜻이에요.
    - id: s-4927-07
      speaker: Ravi
      english: You slept on my floor for a week after my divorce, so we're hardly even.
      korean: 나 이혼했을 때 네가 일주일을 우리 집 바닥에서 잤잖아. 갚으려면 멀었어.
    - id: s-4927-08
      speaker: Miles
      english: I've had a counselor's number in my wallet for a month, and I can't seem to call.
      korean: 상담사 번호를 한 달째 지갑에 넣고 다니는데 도저히 전화를 못 하겠어.
    - id: s-4927-09
      speaker: Shauna
      english: Eat something first, and then we'll sit with you while you dial.
      korean: 일단 뭐 좀 먹어. 그러고 나서 전화할 동안 우리가 옆에 있을게.

- id: d-4928
  level: B2
  topic: Friends & Family
  title: No children at the wedding
  voices: { Brooke: female, Anders: male }
  sentences:
    - id: s-4928-00
      speaker: Anders
      english: I assume the adults-only line on the invitation doesn't apply to your own nephews.
      korean: 청첩장에 어른만 오라는 문구, 네 친조카들한테는 해당 안 되는 거지?
    - id: s-4928-01
      speaker: Brooke
      english: I'm afraid it does, because one exception would open the floodgates.
      korean: 미안하지만 해당돼. 하나 봐주기 시작하면 걷잡을 수 없거든.
      notes:
        - phrase: open the floodgates
          meaning: 봇물이 터지게 하다
          explanation: 한 번 허용하면 같은 요구가 쏟아지는 상황에 써요.
    - id: s-4928-02
      speaker: Anders
      english: So we'd have to spend a whole evening eating hot food without being interrupted?
      korean: 그럼 우리는 저녁 내내 방해도 안 받고 따뜻한 음식을 먹어야 한다는 거네?
    - id: s-4928-03
      speaker: Brooke
      english: I was bracing myself for a fight, but you seem to be taking it well.
      korean: 싸울 각오를 하고 있었는데 잘 받아들이는 것 같네.
      notes:
        - phrase: bracing myself for
          meaning: ~에 대비해 마음을 다잡는
          explanation: 충격이나 나쁜 반응을 예상하고 각오할 때 써요.

- id: d-4929
  level: B2
  topic: Friends & Family
  title: Two versions of one childhood
  voices: { Gil: male, Paula: female }
  sentences:
    - id: s-4929-00
      speaker: Gil
      english: I was telling the kids about that magical winter when we camped in the living room.
      korean: 거실에서 캠핑하던 그 꿈같은 겨울 얘기를 애들한테 해 줬어.
    - id: s-4929-01
      speaker: Paula
      english: You do realize that was because the heat had been shut off, don't you?
      korean: 그거 난방이 끊겨서 그랬던 건 알고 있지?
      notes:
        - phrase: You do realize
          meaning: ~인 건 알고 있지?
          explanation: do를 넣어 설마 모르는 건 아니냐는 느낌을 더해요.
    - id: s-4929-02
      speaker: Gil
      english: What are you talking about? Mom said we were training to be explorers.
      korean: 무슨 소리야? 엄마가 탐험가 훈련이라고 하셨잖아.
    - id: s-4929-03
      speaker: Paula
      english: Dad had been laid off, and they were barely making ends meet.
      korean: 아빠가 실직하셔서 두 분이 간신히 버티고 계셨어.
      notes:
        - phrase: making ends meet
          meaning: 겨우 먹고사는
          explanation: 수입으로 지출을 간신히 맞춘다는 뜻으로, barely와 자주 어울려요.
    - id: s-4929-04
      speaker: Gil
      english: How could I have been so completely in the dark all these years?
      korean: 어떻게 난 여태 그걸 까맣게 몰랐을까?
      notes:
        - phrase: in the dark
          meaning: 아무것도 모르는
          explanation: 남들은 아는 사실을 혼자 모르고 있는 상태예요.
    - id: s-4929-05
      speaker: Paula
      english: You were five and I was twelve, so I was in on it.
      korean: 넌 다섯 살이고 난 열두 살이었으니까 나도 알면서 장단을 맞췄지.
    - id: s-4929-06
      speaker: Gil
      english: So you must have been scared to death while you were drawing me those maps.
      korean: 그럼 누나는 나한테 지도 그려 주면서 속으론 엄청 무서웠겠네.
    - id: s-4929-07
      speaker: Paula
      english: I was, but hearing you call it magical makes me think we pulled it off.
      korean: 그랬지. 근데 네가 꿈같았다고 하니까 우리가 해냈구나 싶다.
    - id: s-4929-08
      speaker: Gil
      english: I'm about thirty years late saying this, but I owe you that winter.
      korean: 30년쯤 늦은 말이지만, 그 겨울은 누나 덕분이었어.

- id: d-4930
  level: B2
  topic: Friends & Family
  title: Leaving the family group chat
  voices: { Dex: male, Corinne: female }
  sentences:
    - id: s-4930-00
      speaker: Dex
      english: Would it cause a scandal if I quietly slipped out of the family group chat?
      korean: 가족 단톡방에서 슬쩍 나가면 난리 날까?
    - id: s-4930-01
      speaker: Corinne
      english: Cousin Rob tried that two years ago, and he still hasn't lived it down.
      korean: 사촌 롭이 2년 전에 그랬다가 아직도 그 소리를 듣고 있어.
      notes:
        - phrase: lived it down
          meaning: (망신을) 잊히게 했다
          explanation: 주로 부정문으로 써서 두고두고 놀림이나 핀잔을 받는다는 뜻을 나타내요.
    - id: s-4930-02
      speaker: Corinne
      english: Do what the rest of us do, which is mute it and send a heart on Sundays.
      korean: 그냥 우리처럼 해. 알림 꺼 놓고 일요일마다 하트 하나 보내.

- id: d-4931
  level: B2
  topic: Friends & Family
  title: Which friend do we keep?
  voices: { Olga: female, Dennis: male }
  sentences:
    - id: s-4931-00
      speaker: Olga
      english: Now that Kate and Jim have split up, which one do we invite to the barbecue?
      korean: 케이트랑 짐이 갈라섰으니 바비큐에는 누구를 불러야 하지?
      notes:
        - phrase: Now that
          meaning: 이제 ~했으니
          explanation: 새로 달라진 상황을 이유로 들 때 문장 앞에 써요.
    - id: s-4931-01
      speaker: Dennis
      english: Technically Jim was my friend first, so I'd say we're stuck with him.
      korean: 엄밀히 말하면 짐이 먼저 내 친구였으니까 우린 짐 쪽이지.
    - id: s-4931-02
      speaker: Olga
      english: But from what I've heard, he's the one who behaved badly.
      korean: 근데 내가 듣기로는 잘못한 쪽이 짐이던데.
    - id: s-4931-03
      speaker: Dennis
      english: You've only heard her version, and nobody really knows what goes on in a marriage.
      korean: 케이트 말만 들은 거잖아. 부부 사이 일은 아무도 모르는 거야.
    - id: s-4931-04
      speaker: Olga
      english: I just don't want either of them to think we're taking sides.
      korean: 난 그냥 둘 중 누구도 우리가 편든다고 생각하지 않았으면 좋겠어.
      notes:
        - phrase: taking sides
          meaning: 한쪽 편을 드는
          explanation: 누구 편인지 밝히지 않을 때는 sides를 복수형으로 써요.
    - id: s-4931-05
      speaker: Dennis
      english: Then let's invite them both and let them sort it out like adults.
      spoken: Then let's invight them both and let them sort it out like adults.
      korean: 그럼 둘 다 부르고 어른답게 알아서 하라고 하자.
    - id: s-4931-06
      speaker: Olga
      english: If they could sort things out like adults, they'd probably still be married.
      korean: 어른답게 알아서 할 수 있었으면 아마 이혼도 안 했겠지.
    - id: s-4931-07
      speaker: Dennis
      english: True, so we'll give each of them a heads-up that the other might come.
      korean: 그러네. 그럼 상대가 올 수도 있다고 양쪽에 미리 알려 주자.
      notes:
        - phrase: a heads-up
          meaning: 미리 주는 귀띔
          explanation: 놀라지 않도록 앞서 알려 주는 것으로, give와 함께 써요.
    - id: s-4931-08
      speaker: Olga
      english: That seems fair. I'll call Kate tonight if you'll get in touch with Jim.
      korean: 그게 공평하겠다. 자기가 짐한테 연락하면 케이트한텐 내가 오늘 밤에 전화할게.

- id: d-4932
  level: B2
  topic: Friends & Family
  title: Not saying I told you so
  voices: { Marisol: female, Trevor: male }
  sentences:
    - id: s-4932-00
      speaker: Trevor
      english: Go ahead and say it. You warned me not to move in with my best friend.
      korean: 어서 말해. 제일 친한 친구랑은 같이 살지 말라고 누나가 그랬잖아.
    - id: s-4932-01
      speaker: Marisol
      english: I wouldn't dream of kicking you while you're down.
      korean: 안 그래도 힘든 애한테 그럴 생각은 꿈에도 없어.
      notes:
        - phrase: I wouldn't dream of
          meaning: ~할 생각은 꿈에도 없다
          explanation: 절대 그러지 않겠다는 뜻으로, 뒤에는 -ing가 와요.
    - id: s-4932-02
      speaker: Trevor
      english: In hindsight, I liked him a lot better when I could go home afterward.
      korean: 돌이켜 보면 놀고 나서 각자 집에 가던 때는 걔가 훨씬 좋았어.
      notes:
        - phrase: In hindsight
          meaning: 지나고 보니
          explanation: 그때는 몰랐지만 결과를 알고 나서 깨달은 점을 말할 때 써요.
    - id: s-4932-03
      speaker: Marisol
      english: Then move out while there's still a friendship left to save.
      korean: 그럼 지킬 우정이 남아 있을 때 나와.
